import { DELETION_WAIT_DAYS } from '@online-classes/contract';
import { catalogue } from '../../core/i18n/catalogue';

export const privacyStrings = catalogue({
  en: {
    title: 'Privacy and data',
    summary: 'Your devices, and a copy of your data',
    promise: 'This app shows no ads, and your data is never used for advertising.',
    yourData: 'Your data',
    copyDetail: 'One ZIP file with your records, and the photos and PDFs that you have sent.',
    download: 'Download my data',
    preparing: 'Your copy is being prepared. You can leave this screen and come back.',
    ready: 'Your copy is ready. It is kept here for an hour.',
    saveCopy: (size: string) => `Save (${size})`,

    requestDeletion: 'Request data deletion',
    deletionSummary: 'Close your account and erase your data',
    deletionLead: `The institute can carry out your request at once. If it does not, the server does after ${DELETION_WAIT_DAYS} days. Until it is done, you can use the app and withdraw the request.`,
    whatGoes: 'What is deleted',
    goes: [
      'Your name, phone number, e-mail address and Google id',
      'Your sign-ins, your place in batches, and links between parent and child',
      'Your photos, files, doubts, chats and all else that you have written',
    ],
    whatStays: 'What stays',
    stays: [
      'Marks, attendance and fee amounts, without your name, so that ranks and totals hold',
      'GST tax invoices, as they were issued, for the admin alone',
      'Class recordings, with your voice if you spoke in one',
    ],
    teachingStays: 'The material, tests and assignments that you made for the institute',
    requestQuestion: {
      title: 'Ask for your data to be deleted?',
      detail:
        'Once it is done, your results and receipts cannot be brought back. Download your data first if you want it.',
      action: 'Request deletion',
    },
    dueBy: (date: string) => `Your data will be deleted by ${date}.`,
    withdraw: 'Withdraw request',
    withdrawn: 'The request is withdrawn.',

    requests: 'Deletion Requests',
    noRequests: 'No requests are waiting',
    noRequestsDetail:
      'People ask from their Profile. If someone asks at the office, record the request here.',
    person: 'Person',
    asked: 'Asked',
    automatic: 'Automatic deletion',
    automaticOn: (date: string) => `Automatic deletion on ${date}`,
    decision: 'Action',
    owes: (amount: string) => `Owes ${amount}`,
    deleteNow: 'Delete now',
    deleteNowFor: (name: string) => `Delete the data of ${name} now`,
    withdrawShort: 'Withdraw',
    withdrawFor: (name: string) => `Withdraw the request of ${name}`,
    deleteQuestion: (name: string) => ({
      title: `Delete the data of ${name}?`,
      detail:
        'This cannot be undone. Their name, contacts, files, doubts and chats go. Marks and amounts stay without a name, and tax invoices stay as issued.',
      action: 'Delete for good',
    }),
    debtStays: (amount: string) =>
      `They owe ${amount}. It will stay due under “Deleted user”, until it is paid or waived.`,
    deleted: 'The data is deleted.',
    record: 'Record a request',
    recordHint: `They are told in the app. Their data is deleted after ${DELETION_WAIT_DAYS} days, unless you or they withdraw the request.`,
  },
  hi: {
    title: 'निजता और डेटा',
    summary: 'आपके डिवाइस, और आपके डेटा की कॉपी',
    promise: 'इस ऐप में विज्ञापन नहीं हैं, और आपका डेटा कभी विज्ञापन के लिए इस्तेमाल नहीं होता।',
    yourData: 'आपका डेटा',
    copyDetail: 'एक ZIP फ़ाइल में आपके रिकॉर्ड, और आपकी भेजी फ़ोटो और PDF।',
    download: 'मेरा डेटा डाउनलोड करें',
    preparing: 'आपकी कॉपी तैयार हो रही है। आप यह स्क्रीन छोड़कर बाद में आ सकते हैं।',
    ready: 'आपकी कॉपी तैयार है। यह यहाँ एक घंटे रहेगी।',
    saveCopy: (size) => `सेव करें (${size})`,

    requestDeletion: 'डेटा मिटाने का अनुरोध',
    deletionSummary: 'अपना खाता बंद करें और डेटा मिटाएँ',
    deletionLead: `संस्थान आपका अनुरोध तुरंत पूरा कर सकता है। वह न करे, तो ${DELETION_WAIT_DAYS} दिन बाद सर्वर खुद कर देता है। तब तक आप ऐप चला सकते हैं और अनुरोध वापस ले सकते हैं।`,
    whatGoes: 'क्या मिटेगा',
    goes: [
      'आपका नाम, फ़ोन नंबर, ईमेल और Google आईडी',
      'आपके साइन-इन, बैच में आपकी जगह, और अभिभावक लिंक',
      'आपकी फ़ोटो, फ़ाइलें, डाउट, चैट और आपका लिखा बाकी सब',
    ],
    whatStays: 'क्या रहेगा',
    stays: [
      'अंक, हाज़िरी और फ़ीस की रकम, आपके नाम के बिना, ताकि रैंक और हिसाब न बदलें',
      'GST टैक्स इनवॉइस, जैसे बने थे वैसे, सिर्फ़ एडमिन के लिए',
      'क्लास की रिकॉर्डिंग, और आप बोले हों तो उनमें आपकी आवाज़',
    ],
    teachingStays: 'संस्थान के लिए आपकी बनाई सामग्री, टेस्ट और असाइनमेंट',
    requestQuestion: {
      title: 'अपना डेटा मिटाने का अनुरोध करें?',
      detail: 'मिटने के बाद आपके नतीजे और रसीदें वापस नहीं मिलेंगी। चाहें तो पहले अपना डेटा डाउनलोड कर लें।',
      action: 'अनुरोध करें',
    },
    dueBy: (date) => `आपका डेटा ${date} तक मिटा दिया जाएगा।`,
    withdraw: 'अनुरोध वापस लें',
    withdrawn: 'अनुरोध वापस ले लिया गया है।',

    requests: 'मिटाने के अनुरोध',
    noRequests: 'कोई अनुरोध बाकी नहीं है',
    noRequestsDetail: 'लोग अपनी प्रोफ़ाइल से अनुरोध करते हैं। कोई ऑफ़िस में कहे, तो उसका अनुरोध यहाँ दर्ज करें।',
    person: 'व्यक्ति',
    asked: 'अनुरोध',
    automatic: 'अपने आप मिटेगा',
    automaticOn: (date) => `${date} को अपने आप मिटेगा`,
    decision: 'कार्रवाई',
    owes: (amount) => `${amount} बकाया`,
    deleteNow: 'अभी मिटाएँ',
    deleteNowFor: (name) => `${name} का डेटा अभी मिटाएँ`,
    withdrawShort: 'वापस लें',
    withdrawFor: (name) => `${name} का अनुरोध वापस लें`,
    deleteQuestion: (name) => ({
      title: `${name} का डेटा मिटाएँ?`,
      detail:
        'इसे पलटा नहीं जा सकता। उनका नाम, संपर्क, फ़ाइलें, डाउट और चैट मिट जाएँगे। अंक और रकम बिना नाम के रहेंगे, और टैक्स इनवॉइस जैसे बने थे वैसे।',
      action: 'हमेशा के लिए मिटाएँ',
    }),
    debtStays: (amount) =>
      `इन पर ${amount} बाकी हैं। जमा या माफ़ होने तक यह रकम “Deleted user” के नाम पर बाकी दिखेगी।`,
    deleted: 'डेटा मिटा दिया गया है।',
    record: 'अनुरोध दर्ज करें',
    recordHint: `उन्हें ऐप में सूचना मिलेगी। आप या वे अनुरोध वापस न लें, तो ${DELETION_WAIT_DAYS} दिन बाद उनका डेटा मिट जाएगा।`,
  },
});
