import type { AgendaItemDetail } from '../../api/schema';
import { Attachment } from '../../components/content/Attachment';
import { UserText } from '../../components/text/UserText';

export function ItemContent({ item }: { item: AgendaItemDetail }) {
  return (
    <>
      {item.body !== '' && (
        <UserText variant="paragraph" hasLinks selectable>
          {item.body}
        </UserText>
      )}
      {item.attachments.map((file) => (
        <Attachment key={file.id} file={file} />
      ))}
    </>
  );
}
