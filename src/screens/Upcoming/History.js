import { usePages } from '../../components/hooks/usePages';
import { ItemList } from '../../components/ItemList';
import { Message } from '../../components/Message';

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
