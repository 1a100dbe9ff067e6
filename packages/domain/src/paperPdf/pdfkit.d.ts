// The part that we use. @types/pdfkit describes an older release, and would bring Node's globals to the phone's code.
declare module 'pdfkit' {
  export class PDFDocument {
    constructor(options: { font: null; autoFirstPage: false; info: Record<string, string> });
    addPage(options: { size: [width: number, height: number]; margin: number }): this;
    fontSize(size: number): this;
    registerFont(name: string, file: Uint8Array): this;
    font(name: string): this;
    widthOfString(text: string, options: { features?: string[] }): number;
    text(
      text: string,
      x: number,
      y: number,
      options: { baseline: 'alphabetic'; lineBreak: false; fill: boolean; stroke?: boolean; features?: string[] },
    ): this;
    fillColor(color: string): this;
    strokeColor(color: string): this;
    lineWidth(width: number): this;
    rect(x: number, y: number, width: number, height: number): this;
    path(svgPath: string): this;
    fill(color: string): this;
    translate(x: number, y: number): this;
    scale(factor: number): this;
    save(): this;
    restore(): this;
    end(): void;
  }
}

declare module 'pdfkit/output' {
  import type { PDFDocument } from 'pdfkit';

  export function toBytes(document: PDFDocument): Promise<Uint8Array<ArrayBuffer>>;
}
