/** It is part of web/index.html, so that it shows before any script has arrived. */
export function hideLaunchScreen(): void {
  document.getElementById('launch')?.remove();
}
