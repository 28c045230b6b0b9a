const toggle = document.querySelector('.show');
const passwords = document.querySelectorAll('[type=password]');

function show(isShown) {
  toggle.control.checked = isShown;
  for (const input of passwords) input.type = isShown ? 'text' : 'password';
}

toggle.hidden = false;
toggle.control.addEventListener('change', () => show(toggle.control.checked));
// A browser would keep the value of a text field among its suggestions.
document.forms[0].addEventListener('submit', () => show(false));
