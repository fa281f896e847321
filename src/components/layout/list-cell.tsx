/** FlashList's own cell serves, since a phone's screen reader goes by where rows are drawn. */
export const ListCell = undefined;
