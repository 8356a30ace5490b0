/**
 * On a phone, a screen under another keeps its layout. The browser's stack gives it `display: none`, where a FlashList
 * measures each row as 0 high and so mounts every row of the plan.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
