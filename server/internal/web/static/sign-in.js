// The token is in the URL fragment, so opening this page sends nothing to the server and consumes nothing.
const token = new URLSearchParams(location.hash.slice(1)).get('token');

if (token) {
  const button = document.getElementById('open-app');
  button.href = `weighpoint://sign-in/verify?${new URLSearchParams({ token })}`;
  button.hidden = false;
  document.getElementById('complete-link').hidden = false;
  document.getElementById('incomplete-link').hidden = true;
}
