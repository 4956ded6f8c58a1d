import account from './account.json';
import announcements from './announcements.json';
import common from './common.json';
import communities from './communities.json';
import conversation from './conversation.json';
import dashboard from './dashboard.json';
import discussions from './discussions.json';
import elections from './elections.json';
import emailAlerts from './emailAlerts.json';
import errors from './errors.json';
import events from './events.json';
import files from './files.json';
import identity from './identity.json';
import meetings from './meetings.json';
import members from './members.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import pollEditor from './pollEditor.json';
import pollKinds from './pollKinds.json';
import polls from './polls.json';
import results from './results.json';
import roster from './roster.json';
import search from './search.json';
import seats from './seats.json';
import series from './series.json';
import servers from './servers.json';
import sharing from './sharing.json';
import texts from './texts.json';

export const ar = {
  ...account,
  ...announcements,
  ...common,
  ...communities,
  ...conversation,
  ...dashboard,
  ...discussions,
  ...elections,
  ...emailAlerts,
  ...errors,
  ...events,
  ...files,
  ...identity,
  ...meetings,
  ...members,
  ...moderation,
  ...notifications,
  ...pollEditor,
  ...pollKinds,
  ...polls,
  ...results,
  ...roster,
  ...search,
  ...seats,
  ...series,
  ...servers,
  ...sharing,
  ...texts,
};
