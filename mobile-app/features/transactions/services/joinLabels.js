/** Joins the truthy `labels` into one line of secondary text. */
export const joinLabels = (...labels) => labels.filter(Boolean).join(' · ');
