import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const ORDER_DELAY_MS = 100;
const waitingLists = new WeakSet<Element>();

/** Moves the others around the cell that has the focus, which it would lose by moving. */
function putInOrder(list: Element) {
  const cells = ([...list.children] as HTMLElement[]).sort(
    (a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft,
  );
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchor = focused < 0 ? Math.floor(cells.length / 2) : focused;

  for (let at = anchor + 1, cell = cells[at]; cell; cell = cells[++at])
    if (cell.previousSibling !== cells[at - 1]) cells[at - 1]?.after(cell);
  for (let at = anchor - 1, cell = cells[at]; cell; cell = cells[--at])
    if (cell.nextSibling !== cells[at + 1]) cells[at + 1]?.before(cell);
}

type ListCellProps = ViewProps & { index: number; ref: RefObject<(View & Element) | null> };

/** A recycled row keeps its old place in the page, which Tab and screen readers go by. */
export function ListCell({ index, ref, onLayout, ...props }: ListCellProps) {
  // A layout is reported late on web, and FlashList throws if its row has gone by then.
  const reportLayout = useRef(onLayout);
  useLayoutEffect(() => {
    reportLayout.current = onLayout;
    return () => {
      reportLayout.current = undefined;
    };
  }, [onLayout]);

  useEffect(() => {
    const list = ref.current?.parentElement;
    if (!list || waitingLists.has(list)) return;

    waitingLists.add(list);
    setTimeout(() => {
      waitingLists.delete(list);
      putInOrder(list);
    }, ORDER_DELAY_MS);
  }, [index, ref]);

  return <View ref={ref} onLayout={(event) => reportLayout.current?.(event)} {...props} />;
}
