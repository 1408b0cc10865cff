/** Upper-cases the first letter. Intl gives month and currency names in mid-sentence case. */
export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);
