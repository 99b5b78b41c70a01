const sheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(sheet);

/** Stands in for the phone's text size setting, which scales words and leaves icons alone. */
export function scaleText(scale: number): void {
  const rules = [`:root { --text-scale: ${scale} }`];
  for (let size = 10; size <= 32; size++) {
    for (const property of ['font-size', 'line-height']) {
      const selector = `#phone [style*="${property}: ${size}px"]:not([style*="Icons"])`;
      rules.push(`${selector} { ${property}: ${size * scale}px !important }`);
    }
  }
  sheet.replaceSync(scale === 1 ? '' : rules.join('\n'));
}
