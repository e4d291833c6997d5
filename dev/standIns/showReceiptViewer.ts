function createButton(label: string, onClick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), { textContent: label, onclick: onClick });
}

/** Shows `html` in a dialog that can print it. Resolves when the dialog closes. */
export function showReceiptViewer(fileName: string, html: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'receipt-viewer' });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Receipt', srcdoc: html });
  dialog.append(
    fileName,
    createButton('Print', () => frame.contentWindow?.print()),
    createButton('Close', () => dialog.close()),
    frame,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
