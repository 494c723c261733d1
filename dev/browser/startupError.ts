export function showStartupError(error: unknown): void {
  const message = document.createElement('p');
  message.role = 'alert';
  message.style.cssText = 'margin: 24px; font: 16px/1.5 system-ui, sans-serif';
  message.textContent = error instanceof Error ? error.message : String(error);
  document.body.replaceChildren(message);
}
