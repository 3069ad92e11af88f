/** `IconTile` props for each result of `getServiceKind`. */
export const SERVICE_ICONS = {
  haircut: { icon: 'cut-outline', tone: 'primary' },
  shave: { icon: 'brush-outline', tone: 'warning' },
  treatment: { icon: 'water-outline', tone: 'info' },
  coloring: { icon: 'color-palette-outline', tone: 'danger' },
  product: { icon: 'cube-outline', tone: 'success' },
};
