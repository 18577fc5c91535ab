import type { Language } from '@online-classes/contract';

const STYLE = /* css */ `
  html { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; color: light-dark(#211A3A, #F4F2FF); background: light-dark(#F1F8FA, #13122A) }
  body { margin: 0; padding: 10vh 16px }
  main { margin: auto; padding: 24px; border-radius: 24px; overflow-wrap: anywhere; background: light-dark(#FFF, #201F3D) }
  h1 { margin: 0 0 16px; font-size: 22px }
  h2 { margin: 24px 0 0; font-size: 18px }
  p { margin: 8px 0 }
  strong { font-size: 40px }
  a { display: block; margin-top: 12px; padding: 12px; text-align: center; color: light-dark(#AD0F60, #FF9CCB) }
  button { width: 100%; min-height: 48px; margin-top: 12px; border: 0; border-radius: 24px; font: inherit; font-weight: 600; cursor: pointer;
    color: light-dark(#FFF, #3A0020); background: light-dark(#C0126B, #FF8AC2) }
  button:disabled { opacity: 0.5 }`;

/** A page that the server draws itself, in the app's look. Both texts must already be escaped. */
export const plainPage = (
  { language, title, width }: { language: Language; title: string; width: number },
  content: string,
) => `<!doctype html><html lang="${language}"><meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title><link rel="icon" href="/icon.svg">
  <style>${STYLE}</style><main style="max-width: ${width}px">${content}</main></html>`;
