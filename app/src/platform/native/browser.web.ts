export async function openPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

/** A link and not a window, which would be blocked as a pop-up when it follows a request. */
export async function openDownload(url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
}
