import { linkingFor } from './linking';

const PARENT = ['Home', 'Teachers', 'Chats'];
const ADMIN = ['Home', 'Fees', 'Classes', 'Announcements'];

test.each([
  ['/chats/7', PARENT, ['Chats', 'Chat 7']],
  ['/chats', PARENT, ['Chats']],
  ['/classes/7/edit', ADMIN, ['Classes', 'Class 7', 'EditClass 7']],
  ['/profile/privacy', PARENT, ['Home', 'Profile', 'Privacy']],
  ['/files/7?title=Notes', ['Home', 'Study'], ['Study', 'File 7']],
  ['/invoices/7', ADMIN, ['Fees', 'Invoice 7']],
  ['/invoices/7', PARENT, ['Home', 'Invoice 7']],
  ['/announcements/7', PARENT, ['Home', 'Announcement 7']],
])('%s opens on top of what leads to it in the menu %j', (path, menu, stack) => {
  const { getStateFromPath, config } = linkingFor(menu);
  const opened = getStateFromPath(path, config).routes.map(
    ({ name, params, state }) => state?.routes[0].name ?? (params ? `${name} ${params.id}` : name),
  );
  expect(opened).toEqual(stack);
});
