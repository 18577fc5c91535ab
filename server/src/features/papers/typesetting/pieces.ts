import { createHash } from 'node:crypto';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { FormulaPiece } from '@online-classes/contract';
import { clamp, round } from 'es-toolkit';
import svgpath from 'svgpath';

// MathJax's SVG leans on style sheets and nested viewports, which a phone's SVG view lacks. Here it is reduced to
// filled outlines, which every device draws alike.

const adaptor = liteAdaptor();
const RULE_THICKNESS = 60;
/** The room that MathJax asks for at a place where the line may break, by its `size`. */
const BREAK_WIDTHS = [0, 111, 167, 222, 278, 333];

const attribute = (node: LiteElement, name: string) =>
  String((node.attributes[name] as string | number | undefined) ?? '');
const numbers = (node: LiteElement, ...names: string[]) =>
  names.map((name) => parseFloat(attribute(node, name)) || 0);
const viewBoxOf = (node: LiteElement) => attribute(node, 'viewBox').split(' ').map(Number);
const childrenOf = (node: LiteElement) => node.children.filter((child) => 'attributes' in child);

/** Where a transform puts the origin, and how it scales, if that is all that it does. */
function placeOf(transform: string) {
  const [x = 0, y = 0, right = 0, rightY, upX, up = 0] = (
    svgpath('M0 0L1000 0L0 1000').transform(transform).round(0).toString().match(/-?\d+/g) ?? []
  ).map(Number);
  const plain = rightY === y && upX === x && Math.abs(right - x - (up - y)) <= 1;
  return { x, y, scale: round((right - x) / 1000, 2), plain };
}

function line(x1: number, y1: number, x2: number, y2: number) {
  const half = RULE_THICKNESS / 2 / (Math.hypot(x2 - x1, y2 - y1) || 1);
  const [dx, dy] = [(y1 - y2) * half, (x2 - x1) * half];
  return `M${x1 + dx} ${y1 + dy}L${x2 + dx} ${y2 + dy} ${x2 - dx} ${y2 - dy} ${x1 - dx} ${y1 - dy}Z`;
}

function outlineOf(node: LiteElement) {
  if (node.kind === 'path') return attribute(node, 'd');
  if (node.kind === 'line')
    return line(...(numbers(node, 'x1', 'y1', 'x2', 'y2') as Parameters<typeof line>));
  if (node.kind !== 'rect') throw new Error(`Cannot draw its ${node.kind}`);
  if (attribute(node, 'data-bgcolor')) return '';
  const [x = 0, y = 0, width = 0, height = 0] = numbers(node, 'x', 'y', 'width', 'height');
  const [right, top] = [x + width, y + height];
  const isFrame = attribute(node, 'data-frame') !== '' || attribute(node, 'fill') === 'none';
  return isFrame
    ? line(x, y, right, y) + line(right, y, right, top) + line(right, top, x, top) + line(x, top, x, y)
    : `M${x} ${y}H${right}V${top}H${x}Z`;
}

/** A nested viewport crops the straight middle of a stretched bracket or arrow, so pulling its points in is exact. */
function croppedOutline(viewport: LiteElement) {
  const [left = 0, bottom = 0, width = 0, height = 0] = viewBoxOf(viewport);
  const [x = 0, y = 0] = numbers(viewport, 'x', 'y');
  const across = (value: number) => clamp(value - left, 0, width) + x;
  const along = (value: number) => clamp(value - bottom, 0, height) + y;
  let path = '';
  for (const child of childrenOf(viewport))
    svgpath(outlineOf(child))
      .transform(attribute(child, 'transform'))
      .abs()
      .unshort()
      .iterate(([command, ...values]) => {
        path +=
          command +
          values.map((value, index) => (command === 'V' || index % 2 ? along : across)(value)).join(' ');
      });
  return path;
}

function pieceOf(svg: LiteElement, idOf: (path: string) => string): FormulaPiece {
  const [left = 0, top = 0, width = 0, height] = viewBoxOf(svg);
  if (height === undefined) throw new Error('An equation cannot have a tag');
  const glyphs: string[] = [];
  const words: FormulaPiece['words'] = [];

  function visit(node: LiteElement, outer: string) {
    const transform = `${outer} ${attribute(node, 'transform')}`;
    if (node.kind === 'g') return childrenOf(node).forEach((child) => visit(child, transform));
    const { x, y, scale, plain } = placeOf(transform);
    if (node.kind === 'text') {
      const [size = 0] = numbers(node, 'font-size');
      words?.push({ text: adaptor.textContent(node), x, y, size: Math.round(size * scale) });
      return;
    }
    const outline = svgpath(node.kind === 'svg' ? croppedOutline(node) : outlineOf(node));
    const path = (plain ? outline : outline.transform(transform)).round(0).rel().toString();
    if (path)
      glyphs.push(
        [idOf(path), ...(plain ? [x, y] : [0, 0]), ...(plain && scale !== 1 ? [scale] : [])].join(' '),
      );
  }

  // The flip undoes MathJax's own, so that y runs up as it does in the font.
  for (const child of childrenOf(svg)) visit(child, `translate(${-left},0) scale(1,-1)`);
  return {
    width: Math.ceil(width),
    ascent: Math.ceil(-top),
    depth: Math.ceil(height + top),
    glyphs: glyphs.join(';'),
    ...(words.length > 0 && { words }),
  };
}

/** Adds to `outlines`, which holds each path's id. An id comes from its path, so two sets of formulas can be joined. */
export function piecesOf(container: LiteElement, outlines: Map<string, string>) {
  function idOf(path: string) {
    const id = outlines.get(path) ?? createHash('sha256').update(path).digest('base64url').slice(0, 7);
    outlines.set(path, id);
    return id;
  }
  const pieces: FormulaPiece[] = [];
  for (const node of childrenOf(container)) {
    const last = pieces.at(-1);
    if (node.kind === 'svg') pieces.push(pieceOf(node, idOf));
    else if (last) last.width += BREAK_WIDTHS[parseInt(attribute(node, 'size'))] ?? spacingOf(node);
  }
  return pieces;
}

/** Any other width is given as the spacing to add to a space of one em. */
const spacingOf = (node: LiteElement) =>
  Math.round(1000 + 1000 * parseFloat(adaptor.getStyle(node, 'letter-spacing'))) || 0;
