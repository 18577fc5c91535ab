// The parts of pandoc's JSON that a Word file can give. Its source of truth is Text.Pandoc.Definition.

export type Inline =
  | { t: 'Str'; c: string }
  | { t: 'Space' | 'SoftBreak' | 'LineBreak' }
  | {
      t: 'Emph' | 'Strong' | 'SmallCaps' | 'Strikeout' | 'Underline' | 'Superscript' | 'Subscript';
      c: Inline[];
    }
  | { t: 'Span' | 'Link' | 'Quoted' | 'Cite'; c: [unknown, Inline[]] }
  | { t: 'Code' | 'RawInline'; c: [unknown, string] }
  | { t: 'Math'; c: [{ t: 'InlineMath' | 'DisplayMath' }, string] }
  | { t: 'Image'; c: [unknown, Inline[], [path: string, title: string]] }
  | { t: 'Note'; c: Block[] };

export type Row = [unknown, cells: [unknown, unknown, rowSpan: number, columnSpan: number, Block[]][]];

export type Numbering = [start: number, style: { t: string }, delimiter: { t: string }];

export type Block =
  | { t: 'Para' | 'Plain'; c: Inline[] }
  | { t: 'LineBlock'; c: Inline[][] }
  | { t: 'Header'; c: [number, unknown, Inline[]] }
  | { t: 'CodeBlock' | 'RawBlock'; c: [unknown, string] }
  | { t: 'BlockQuote'; c: Block[] }
  | { t: 'Div'; c: [unknown, Block[]] }
  | { t: 'Figure'; c: [unknown, caption: [unknown, Block[]], Block[]] }
  | { t: 'OrderedList'; c: [Numbering, Block[][]] }
  | { t: 'BulletList'; c: Block[][] }
  | { t: 'DefinitionList'; c: [Inline[], Block[][]][] }
  | {
      t: 'Table';
      c: [
        unknown,
        caption: [unknown, Block[]],
        unknown,
        head: [unknown, Row[]],
        bodies: [unknown, unknown, Row[], Row[]][],
        foot: [unknown, Row[]],
      ];
    }
  | { t: 'HorizontalRule' };
