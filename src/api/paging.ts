export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type Cursor = string | null;

export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
