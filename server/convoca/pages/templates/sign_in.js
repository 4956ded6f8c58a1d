// Browsers do not send the fragment, so the address and the code stay out of proxy logs.
const parameters = new URLSearchParams(location.hash.slice(1));
const email = parameters.get('email');
const code = parameters.get('code');

if (email && /^\d{8}$/.test(code)) {
  const appLink = document.getElementById('app-link');
  appLink.href += `&${new URLSearchParams({ email, code })}`;
  appLink.hidden = false;

  const codeElement = document.getElementById('code');
  codeElement.textContent = `${code.slice(0, 4)} ${code.slice(4)}`;
  codeElement.hidden = false;

  for (const languageLink of document.querySelectorAll('a[hreflang]')) {
    languageLink.hash = location.hash;
  }
}

// A newer link that opens in the same tab changes only the fragment.
addEventListener('hashchange', () => location.reload());
