import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../../api/schema';
import { CoverHeader } from '../../../components/covers/CoverHeader';
import { Header } from '../../../components/layout/Header';
import { AppText } from '../../../components/text/AppText';
import { EventMenu } from './EventMenu';

export function EventHeader({ event, isScrolled }: { event: EventDetail; isScrolled: boolean }) {
  const { t } = useTranslation();
  const title = t('contentTypes.event');
  const menu = <EventMenu event={event} />;

  if (!event.cover) return <Header title={title}>{menu}</Header>;
  return (
    <CoverHeader
      cover={event.cover}
      isExpanded={!isScrolled}
      collapsedTitle={
        <AppText variant="title" role="heading" color="onBrand">
          {title}
        </AppText>
      }
    >
      {menu}
    </CoverHeader>
  );
}
