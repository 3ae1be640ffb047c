@tailwind base;
@tailwind components;
@tailwind utilities;

input {
  text-overflow: ellipsis;
}

/*
 * Under `display: none` FlashList measures every row as 0 high, draws them all and loses its scroll
 * position. So whatever hides a list, such as a screen beneath another, keeps its size.
 */
[style*='display: none']:has(.paged-list) {
  display: flex !important;
  position: absolute;
  inset: 0;
  visibility: hidden;
}

/* A switch is drawn 40 by 20, and takes a tap on 44 by 44. */
input[role='switch'] {
  inset: -12px -2px;
  width: 44px;
  height: 44px;
}

:has(> .list-cell) {
  reading-flow: source-order;
}

/* A long description stays in view while it is written. */
textarea {
  field-sizing: content;
}

/* The tabs that are not chosen only lie beneath the one that is, where the keyboard would reach them. */
[aria-hidden='true'] main {
  visibility: hidden;
}
