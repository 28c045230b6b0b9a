/** Puts a suggested phrase into `text`, in place of one picked before and after anything that she typed. */
export function withSuggestion(text, suggestion, suggestions) {
  const earlier = suggestions.find((it) => text.includes(it));
  if (earlier) return text.replace(earlier, () => suggestion);
  const typed = text.trimEnd();
  if (!typed) return suggestion;
  return `${typed}${/[.!?,;:]$/.test(typed) ? '' : '.'} ${suggestion}`;
}
