/**
 * Navigates this tab to `url`. A popup would be blocked after the request for `url`, and a second
 * tab could not open the database. The outcome returns as a route parameter.
 */
export async function openHostedPage(url) {
  window.location.assign(url);
  return 'redirected';
}
