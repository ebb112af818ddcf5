// The shapes are those of the app's logo (scripts/drawBrandAssets.mts) and of its BrandSurface.

export const LOGO_SVG = `<svg width="36" height="36" viewBox="-19 -19 138 138" aria-hidden="true" fill="#FFFFFF">
  <rect x="-19" y="-19" width="138" height="138" rx="37"/>
  <path fill="#096E9C" d="M50 8C31 8 17 22.5 17 40.5C17 62 39 82 47.5 90.5a3.5 3.5 0 0 0 5 0C61 82 83 62 83 40.5C83 22.5 69 8 50 8Z"/>
  <g transform="rotate(45 50 41)">
    <circle cx="50" cy="30" r="12.5"/><rect x="45.2" y="34" width="9.6" height="30" rx="4.8"/>
    <rect x="45.3" y="16" width="9.4" height="15" rx="3" fill="#096E9C"/>
  </g>
</svg>`;

const STAR_TILE_SVG =
  "<svg xmlns='http://www.w3.org/2000/svg' width='56' height='56'><path fill='none' stroke='white' stroke-opacity='.09' d='M8.2 8.2H47.8V47.8H8.2ZM28 0L56 28L28 56L0 28Z'/></svg>";

/** A CSS image that tiles into the eight-pointed star pattern. */
export const STAR_PATTERN = `url("data:image/svg+xml,${encodeURIComponent(STAR_TILE_SVG)}")`;
