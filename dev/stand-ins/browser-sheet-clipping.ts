/**
 * A browser scrolls an `overflow: hidden` view to reveal a focused or targeted element, which displaces a sheet that is
 * still sliding in. A phone cannot scroll a clipped view.
 */
export function preventSheetContainerScroll(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-modal="true"]:not([role="dialog"]) > div { overflow: clip !important; }';
  document.head.appendChild(style);
}
