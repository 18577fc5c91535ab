import { DELETION_WAIT_DAYS, type Language } from '@online-classes/contract';

/** A list is a heading and its paragraphs. */
const en = {
  title: 'Your privacy',
  yourInstitute: 'Your institute',
  lead: (institute: string) =>
    `${institute} runs this app on its own server, to teach you. It shows no ads and has no trackers. Your data is never sold, and never used for advertising.`,
  held: [
    'What is kept',
    'Your name, phone number and e-mail address, the id of your Google account, and the kinds of device that you are signed in on.',
    'Your batches, attendance, answers and marks, what you have opened and watched, and the work, doubts, photos and messages that you send. Classes are recorded, and a recording has your voice if you speak in it.',
    'Your invoices and payments, and a billing address if you give one. Card and bank details never reach this server.',
  ],
  seenBy: [
    'Who sees it',
    'Your teachers and the institute’s admins see your work and results. So does a parent, once an admin has approved their link to you. Only admins see your phone number and e-mail address. Other students never see your marks.',
    'If you are under 18, use the app with your parent’s consent.',
  ],
  others: {
    heading: 'Other companies',
    google: 'Google confirms who you are when you sign in.',
    push: 'If you turn alerts on in a browser, its maker delivers them. They are encrypted, so it cannot read them.',
    gateway:
      'Razorpay takes online payments, under its own privacy policy. It is loaded only on the pay page.',
    bucket: 'Files are kept with a storage provider that the institute has chosen.',
    monitor:
      'When the app fails, it tells Sentry where in the code that happened, and on what model of phone. The report has no name, contact detail or content of yours.',
  },
  onDevice: [
    'On your device',
    'The app keeps a copy of what you have opened, so that it works offline. In a browser, one cookie keeps you signed in. Signing out removes the copy and ends the sign-in.',
  ],
  copy: [
    'Seeing and correcting your data',
    'Correct your name and phone number in Profile. For a copy of your records and files, open Profile, then Privacy and data, then Download my data.',
  ],
  deletion: [
    'Deleting your account and data',
    `Open Profile, then Request data deletion, or ask at the institute’s office. It is done within ${DELETION_WAIT_DAYS} days, and you can withdraw the request until it is done.`,
    'That removes your name, contact details, Google id, sign-ins, parent links, photos, files and all that you have written.',
    'Marks, attendance and amounts stay without your name, so that other students’ ranks and the accounts hold. Tax invoices stay as they were issued, for the admin alone, because the law requires it. Class recordings stay, with your voice if you spoke. So does teaching material that a teacher made for the institute.',
  ],
  contact: 'Questions and complaints',
  askAtOffice: 'Ask at the institute’s office.',
  openApp: 'Open the app to download or delete your data',
};

export const privacyPageStrings: Record<Language, typeof en> = {
  en,
  hi: {
    title: 'आपकी निजता',
    yourInstitute: 'आपका संस्थान',
    lead: (institute) =>
      `${institute} आपको पढ़ाने के लिए यह ऐप अपने सर्वर पर चलाता है। इसमें न विज्ञापन हैं, न ट्रैकर। आपका डेटा कभी बेचा नहीं जाता, और विज्ञापन के लिए इस्तेमाल नहीं होता।`,
    held: [
      'क्या रखा जाता है',
      'आपका नाम, फ़ोन नंबर और ईमेल, आपके Google खाते की आईडी, और यह कि आपने किस तरह के डिवाइस पर साइन इन किया है।',
      'आपके बैच, हाज़िरी, जवाब और अंक, आपने क्या खोला और देखा, और आपके भेजे काम, डाउट, फ़ोटो और संदेश। क्लास रिकॉर्ड होती हैं, और आप बोलें तो रिकॉर्डिंग में आपकी आवाज़ रहती है।',
      'आपके बिल और भुगतान, और आप दें तो आपका पता। कार्ड और बैंक की जानकारी इस सर्वर तक कभी नहीं आती।',
    ],
    seenBy: [
      'इसे कौन देखता है',
      'आपके शिक्षक और संस्थान के एडमिन आपका काम और नतीजे देखते हैं। एडमिन लिंक मंज़ूर कर दें, तो अभिभावक भी देखते हैं। आपका फ़ोन नंबर और ईमेल सिर्फ़ एडमिन देखते हैं। दूसरे विद्यार्थी आपके अंक कभी नहीं देखते।',
      'अगर आपकी उम्र 18 साल से कम है, तो अभिभावक की सहमति से ही ऐप इस्तेमाल करें।',
    ],
    others: {
      heading: 'दूसरी कंपनियाँ',
      google: 'साइन इन के समय Google आपकी पहचान की पुष्टि करता है।',
      push: 'ब्राउज़र में अलर्ट चालू करने पर उन्हें ब्राउज़र की कंपनी पहुँचाती है। वे एन्क्रिप्ट होते हैं, इसलिए वह उन्हें पढ़ नहीं सकती।',
      gateway: 'ऑनलाइन भुगतान Razorpay लेता है, अपनी निजता नीति के तहत। वह सिर्फ़ भुगतान के पेज पर लोड होता है।',
      bucket: 'फ़ाइलें संस्थान की चुनी हुई स्टोरेज सेवा में रखी जाती हैं।',
      monitor:
        'ऐप में खराबी आने पर वह Sentry को बताता है कि कोड में ऐसा कहाँ हुआ और फ़ोन किस मॉडल का था। उस रिपोर्ट में आपका नाम, संपर्क या आपकी कोई सामग्री नहीं होती।',
    },
    onDevice: [
      'आपके डिवाइस पर',
      'आप जो खोलते हैं, ऐप उसकी कॉपी रखता है, ताकि वह ऑफ़लाइन भी चले। ब्राउज़र में एक कुकी आपको साइन इन रखती है। साइन आउट करने पर कॉपी हट जाती है और साइन-इन खत्म हो जाता है।',
    ],
    copy: [
      'अपना डेटा देखना और सुधारना',
      'नाम और फ़ोन नंबर प्रोफ़ाइल में सुधारें। अपने रिकॉर्ड और फ़ाइलों की कॉपी के लिए प्रोफ़ाइल में “निजता और डेटा” खोलें, फिर “मेरा डेटा डाउनलोड करें” दबाएँ।',
    ],
    deletion: [
      'अपना खाता और डेटा मिटाना',
      `प्रोफ़ाइल में “डेटा मिटाने का अनुरोध” खोलें, या संस्थान के ऑफ़िस में कहें। यह ${DELETION_WAIT_DAYS} दिन के अंदर हो जाता है, और उससे पहले आप अनुरोध वापस ले सकते हैं।`,
      'इससे आपका नाम, संपर्क, Google आईडी, साइन-इन, अभिभावक लिंक, फ़ोटो, फ़ाइलें और आपका लिखा सब कुछ मिट जाता है।',
      'अंक, हाज़िरी और रकम आपके नाम के बिना रहते हैं, ताकि दूसरों की रैंक और हिसाब न बदले। कानून के मुताबिक टैक्स इनवॉइस जैसे बने थे वैसे रहते हैं, सिर्फ़ एडमिन के लिए। क्लास की रिकॉर्डिंग रहती हैं, और आप बोले हों तो उनमें आपकी आवाज़ भी। शिक्षक ने संस्थान के लिए जो सामग्री बनाई, वह भी रहती है।',
    ],
    contact: 'सवाल और शिकायतें',
    askAtOffice: 'संस्थान के ऑफ़िस में पूछें।',
    openApp: 'डेटा डाउनलोड करने या मिटाने के लिए ऐप खोलें',
  },
};
