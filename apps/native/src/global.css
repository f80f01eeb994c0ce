@import "tailwindcss";
@import "uniwind";

@theme {
  /* Not in rem: as on a phone, larger text leaves gutters alone, and charts rely on their width. */
  --spacing: 4px;
  /* Each weight is a family of its own, because Android cannot pick a weight of a loaded font. */
  --font-weight-*: initial;
  --font-sans: "DMSans";
  --font-medium: "DMSansMedium";
  --font-display: "DMSerifDisplay";
  --font-mono: "GeistMono";

  /* The same colours as ui/palette.ts; a test holds the two together. */
  --color-*: initial;
  --color-page: #000000;
  --color-card: #171310;
  --color-raised: #241f1b;
  --color-ink: #ede7dd;
  --color-quiet: #a39a8d;
  --color-amber: #fba952;
  --color-on-amber: #090706;
  --color-danger: #ff7370;
  --color-info: #2fb5d8;
  --color-good: #59c886;
  --color-edge: #ffffff0f;
  --color-line: #ffffff1a;
  --color-field: #ffffff1a;
  --color-scrim: #00000099;
}
