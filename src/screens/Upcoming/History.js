import { usePages } from '../../components/data/usePages';
import { ItemList } from '../../components/items/ItemList';
import { Message } from '../../components/layout/Message';

export function History() {
  const pages = usePages(['history'], (notebook, page) => notebook.readHistory(page));
  return (
    <ItemList
      {...pages}
      empty={
        <Message
          icon="history"
          title="No reviews yet"
          detail="Each rating that you give is listed here."
        />
      }
    />
  );
}
