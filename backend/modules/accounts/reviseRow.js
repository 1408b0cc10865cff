/** `updatedAt` must grow even if the row's last edit came from a clock that runs ahead. */
export function reviseRow({ now }, row, changes) {
  return { ...row, ...changes, updatedAt: Math.max(now, row.updatedAt + 1) };
}
