/*
 * In a browser the navigator hides a covered screen with `display: none`. A list there then measures
 * every row as 0 high and mounts them all. A phone keeps the layout, and so does this rule.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
