import type { Rescoring } from '@online-classes/contract';
import { catalogue } from '../../core/i18n/catalogue';

/** Each type of notification has a tag, and a sentence for each of its events. */
export const notificationWording = catalogue({
  en: {
    channelName: 'Classes, results and messages',
    course: { tag: 'Course', new: (title: string) => `New course: ${title}` },
    batch: {
      tag: 'Batch',
      enrolled: (title: string) => `You are enrolled in ${title}`,
      left: (title: string) => `You are no longer in ${title}. Your results stay.`,
      assigned: (title: string) => `You now teach ${title}`,
      renamed: (title: string) => `Your batch is now called ${title}`,
      teachers_changed: (title: string) => `The teachers of ${title} have changed`,
      archived: (title: string) => `${title} has closed. Your results stay.`,
      restored: (title: string) => `${title} is running again`,
    },
    deletion: {
      tag: 'Privacy',
      requested: (name: string) => `${name} has asked for their data to be deleted`,
      recorded: 'The office has recorded a request to delete your data. You can withdraw it.',
    },
    link: {
      tag: 'Parent link',
      requested: (parent: string) => `${parent} asks to be linked to a child`,
      approved: (child: string) => `You are now linked to ${child}`,
    },
    link_ended: {
      tag: 'Parent link',
      rejected: 'Your request for a link was not approved',
      revoked: 'The institute has ended your link to a child',
    },
    child_result: {
      tag: 'Test',
      text: (child: string, title: string) => `${child}: results are out for ${title}`,
    },
    chat: { tag: 'Chat', text: (sender: string) => `New message from ${sender}` },
    announcement: {
      posted: (title: string) => title,
      corrected: (title: string) => `Corrected: ${title}`,
      kinds: {
        update: 'Update',
        exam: 'Exam date',
        special_class: 'Special class',
        event: 'Event',
        course: 'Course',
        session: 'Session',
      },
    },
    reminder: {
      tag: 'Class reminder',
      text: (title: string, minutes: number, time: string) => `${title} live in ${minutes} min, at ${time}`,
    },
    weekly: { tag: 'Summary', ready: (name: string) => `See how ${name}’s week went` },
    holiday: {
      tag: 'Holiday',
      declared: (title: string, days: string) => `No classes for ${title} (${days})`,
      withdrawn: (title: string, days: string) => `Classes will be held after all during ${title} (${days})`,
    },
    fee: {
      tag: 'Fees',
      issued: (title: string, amount: string, day: string) => `${title}: ${amount} is due by ${day}`,
      due_soon: (title: string, amount: string, day: string) =>
        `Reminder: ${amount} for ${title} is due by ${day}`,
      overdue: (title: string, amount: string) => `${amount} for ${title} is overdue`,
      received: (title: string, amount: string) => `${amount} received for ${title}`,
    },
    class: {
      tag: 'Session',
      scheduled: (title: string, when: string) => `New class: ${title} (${when})`,
      moved: (title: string, when: string) => `${title} has moved to ${when}`,
      cancelled: (title: string, when: string) => `${title} (${when}) is cancelled`,
      live: (title: string) => `${title} has gone live`,
      recorded: (title: string) => `The recording of ${title} is ready`,
      recording_failed: (title: string) => `The recording of ${title} failed. You can retry, or upload one`,
    },
    exam: {
      tag: 'Test',
      published: (title: string) => `New test: ${title}`,
      released: (title: string) => `Results are out for ${title}`,
      rescored: (title: string) => `${title} was corrected and scored again`,
      why: ({ corrections, reason }: Rescoring) => {
        const changes = {
          key: 'the key was corrected',
          second_answer: 'a second answer is accepted',
          bonus: 'everyone gets its marks',
          dropped: 'it was dropped',
          restored: 'it counts again',
          marks: 'its marks changed',
        };
        const told = corrections.map(({ number, change }) =>
          number ? `Question ${number}: ${changes[change]}.` : 'The marking scheme changed.',
        );
        return [...told, reason].join(' ').trim();
      },
      late_answers: (title: string) => `Late answers to ${title} wait for your decision`,
      late_counted: (title: string) => `Your late answers to ${title} were counted`,
      late_refused: (title: string) => `Your late answers to ${title} were not counted`,
    },
    study: {
      tag: 'Material',
      added: (title: string) => `New material: ${title}`,
      updated: (title: string) => `${title} has been updated`,
    },
    assignment: {
      tag: 'Assignment',
      set: (title: string) => `New assignment: ${title}`,
      moved: (title: string) => `${title} has a new due date`,
      graded: (title: string) => `Your work on ${title} has been graded`,
      returned: (title: string) => `Your teacher asks you to redo ${title}`,
    },
    doubt: {
      tag: 'Doubt',
      answered: (subject: string) => `Your ${subject} doubt has an answer`,
      followed_up: (subject: string) => `A student has followed up on a ${subject} doubt`,
      overdue: (subject: string) => `A ${subject} doubt has waited for more than 24 hours`,
    },
  },
  hi: {
    channelName: 'क्लास, रिज़ल्ट और संदेश',
    course: { tag: 'कोर्स', new: (title) => `नया कोर्स: ${title}` },
    batch: {
      tag: 'बैच',
      enrolled: (title) => `${title} में आपका दाखिला हो गया`,
      left: (title) => `आप अब ${title} में नहीं हैं। आपके रिज़ल्ट बने रहेंगे।`,
      assigned: (title) => `${title} अब आपका बैच है`,
      renamed: (title) => `आपके बैच का नाम अब ${title} है`,
      teachers_changed: (title) => `${title} के शिक्षक बदल गए हैं`,
      archived: (title) => `${title} बंद हो गया है। आपके रिज़ल्ट बने रहेंगे।`,
      restored: (title) => `${title} फिर चालू हो गया है`,
    },
    deletion: {
      tag: 'निजता',
      requested: (name) => `${name} ने अपना डेटा मिटाने का अनुरोध किया है`,
      recorded: 'ऑफ़िस ने आपका डेटा मिटाने का अनुरोध दर्ज किया है। आप उसे वापस ले सकते हैं।',
    },
    link: {
      tag: 'अभिभावक लिंक',
      requested: (parent) => `${parent} ने बच्चे से जुड़ने का अनुरोध किया है`,
      approved: (child) => `आप अब ${child} से जुड़ गए हैं`,
    },
    link_ended: {
      tag: 'अभिभावक लिंक',
      rejected: 'लिंक का आपका अनुरोध मंज़ूर नहीं हुआ',
      revoked: 'संस्थान ने बच्चे से आपका लिंक खत्म कर दिया है',
    },
    child_result: { tag: 'टेस्ट', text: (child, title) => `${child}: ${title} का रिज़ल्ट आ गया` },
    chat: { tag: 'चैट', text: (sender) => `${sender} का नया संदेश` },
    announcement: {
      posted: (title) => title,
      corrected: (title) => `सुधार: ${title}`,
      kinds: {
        update: 'जानकारी',
        exam: 'परीक्षा की तारीख',
        special_class: 'खास क्लास',
        event: 'कार्यक्रम',
        course: 'कोर्स',
        session: 'क्लास',
      },
    },
    reminder: {
      tag: 'क्लास का रिमाइंडर',
      text: (title, minutes, time) => `${title} की क्लास ${minutes} मिनट में, ${time} बजे शुरू होगी`,
    },
    weekly: { tag: 'सारांश', ready: (name) => `देखें, ${name} का हफ़्ता कैसा रहा` },
    holiday: {
      tag: 'छुट्टी',
      declared: (title, days) => `${title} पर क्लास नहीं होंगी (${days})`,
      withdrawn: (title, days) => `${title} पर अब क्लास होंगी (${days})`,
    },
    fee: {
      tag: 'फ़ीस',
      issued: (title, amount, day) => `${title}: ${day} तक ${amount} भरने हैं`,
      due_soon: (title, amount, day) => `याद रहे: ${title} के ${amount} ${day} तक भरने हैं`,
      overdue: (title, amount) => `${title} के ${amount} भरने की तारीख निकल गई है`,
      received: (title, amount) => `${title} के ${amount} मिल गए`,
    },
    class: {
      tag: 'क्लास',
      scheduled: (title, when) => `नई क्लास: ${title} (${when})`,
      moved: (title, when) => `${title} का नया समय: ${when}`,
      cancelled: (title, when) => `${title} की क्लास (${when}) रद्द हो गई है`,
      live: (title) => `${title} की क्लास लाइव है`,
      recorded: (title) => `${title} की रिकॉर्डिंग तैयार है`,
      recording_failed: (title) => `${title} की रिकॉर्डिंग नहीं बनी। फिर कोशिश करें, या अपनी अपलोड करें`,
    },
    exam: {
      tag: 'टेस्ट',
      published: (title) => `नया टेस्ट: ${title}`,
      released: (title) => `${title} का रिज़ल्ट आ गया`,
      rescored: (title) => `${title} में सुधार करके अंक फिर जोड़े गए`,
      why: ({ corrections, reason }) => {
        const changes = {
          key: 'कुंजी सुधारी गई',
          second_answer: 'दूसरा उत्तर भी सही माना गया',
          bonus: 'सबको इसके अंक मिले',
          dropped: 'इसे हटा दिया गया',
          restored: 'यह फिर गिना जाएगा',
          marks: 'इसके अंक बदले',
        };
        const told = corrections.map(({ number, change }) =>
          number ? `प्रश्न ${number}: ${changes[change]}।` : 'अंकों के नियम बदले।',
        );
        return [...told, reason].join(' ').trim();
      },
      late_answers: (title) => `${title} के देर से आए उत्तरों पर आपका फ़ैसला बाकी है`,
      late_counted: (title) => `${title} में देर से पहुँचे आपके उत्तर गिने गए`,
      late_refused: (title) => `${title} में देर से पहुँचे आपके उत्तर नहीं गिने गए`,
    },
    study: {
      tag: 'सामग्री',
      added: (title) => `नई सामग्री: ${title}`,
      updated: (title) => `${title} में बदलाव हुआ है`,
    },
    assignment: {
      tag: 'असाइनमेंट',
      set: (title) => `नया असाइनमेंट: ${title}`,
      moved: (title) => `${title} की आखिरी तारीख बदल गई है`,
      graded: (title) => `${title} में आपका काम जाँच लिया गया है`,
      returned: (title) => `शिक्षक ने ${title} दोबारा करने को कहा है`,
    },
    doubt: {
      tag: 'डाउट',
      answered: (subject) => `आपके ${subject} के डाउट का जवाब आ गया`,
      followed_up: (subject) => `एक विद्यार्थी ने ${subject} के डाउट पर फिर पूछा है`,
      overdue: (subject) => `${subject} का एक डाउट 24 घंटे से ज़्यादा समय से बाकी है`,
    },
  },
});
