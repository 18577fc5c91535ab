import { catalogue } from '../../core/i18n/catalogue';

export const chatStrings = catalogue({
  en: {
    chat: 'Chat',
    chats: 'Chats',
    parentChats: 'Parent Chats',
    search: 'Search by parent or student',
    noChats: 'No chats yet',
    noChatsForParent: 'Ask any of your child’s teachers a question.',
    noChatsForTeacher: 'Parents’ messages appear here. You can write first from a student’s page.',
    chooseTeacher: 'Choose a teacher',
    teachers: 'Teachers',
    parents: 'Parents',
    noTeachers: 'No teachers yet',
    noTeachersDetail: (child: string) => `They appear here once ${child} is in a batch.`,
    sendMessage: 'Send a message',
    teacherOf: (child: string) => `Teacher of ${child}`,
    parentOf: (child: string) => `Parent of ${child}`,
    you: (text: string) => `You: ${text}`,
    photo: 'Photo',
    unread: (amount: number) => `${amount} new`,

    messages: 'Messages',
    message: 'Message',
    send: 'Send',
    addPhoto: 'Add a photo',
    performance: 'Performance',
    beginning: (name: string) => `Only you and ${name} can open this chat.`,
    earlier: 'Earlier messages',
    ticks: { pending: 'Waiting to send', refused: 'Not sent', sent: 'Sent', read: 'Read' },
    refused: 'A message was not sent.',
    readOnlyForParent: 'This teacher no longer teaches your child, so the chat is read-only.',
    readOnlyForTeacher:
      'You no longer teach this student, or the parent’s link has ended. The chat is read-only.',
  },
});
