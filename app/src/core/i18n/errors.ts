import { type ErrorCode, Refusal, Unreachable } from '@online-classes/contract';
import { useCallback } from 'react';
import { catalogue, useStrings } from './catalogue';

export const errorStrings = catalogue({
  en: {
    unreachable: 'You are offline. Connect, then try again.',
    unknown: 'Something went wrong. Try again.',

    invalid_input: 'Something in this could not be accepted. Check it and try again.',
    not_signed_in: 'Your sign-in has ended. Sign in again.',
    sign_in_rejected: 'Google’s sign-in could not be confirmed.',
    no_access: 'No access. This is not shared with you, or it has been removed.',
    wrong_origin: 'Open the app at the institute’s own address and try again.',
    no_such_endpoint: 'This version of the app is out of date. Update it and try again.',
    too_large: 'This is too large to send.',
    too_many_guesses: 'Too many codes were tried. Wait for an hour, then try again.',
    too_many_requests: 'Too much was sent at once. Wait for a minute, then try again.',
    not_ready: 'The server is restarting. Try again in a moment.',
    storage_full:
      'The institute’s storage is full, so this could not be saved. Tell the office, then try again.',
    storage_unavailable: 'The institute’s file storage is not answering. Try again in a few minutes.',
    server_error: 'The server had a problem. Try again in a moment.',
    sign_in_unavailable: 'Google could not be reached to confirm your sign-in.',

    institute_not_set: 'Fill in Institute Settings first, since every receipt carries them.',
    plan_already_given:
      'This student already has this plan. Add a concession on the invoice, or take the plan back first.',
    more_than_balance: 'This is more than is owed.',
    more_than_paid: 'This is more than has been paid.',
    already_recorded:
      'Your earlier try was recorded, with a different amount. Close this and check the ledger.',
    invoice_has_payments:
      'Money has been paid on this invoice. Refund it first, or give a concession for the rest.',
    not_reversible: 'This cannot be reversed. Record a refund or a new entry instead.',
    reverse_later_entry_first: 'A later entry depends on this one. Reverse that first.',
    nothing_to_pay: 'There is nothing left to pay online.',
    payments_not_configured: 'Please pay at the institute’s office.',
    gateway_unavailable: 'The payment service did not answer. Try again in a moment.',
    bad_signature: 'The payment service’s message could not be confirmed.',

    last_admin: 'The institute needs an admin. Make someone else an admin first.',
    unknown_claim_code: 'This code is wrong, used or too old. Ask the institute for a new one.',
    account_in_use: 'This Google account is already in use here. Sign in with another one to use the code.',
    roster_has_no_names: 'No column in this file is headed “Name”, “Student name” or “First name”.',
    roster_too_long: 'A roster can have 25,000 rows at most. Split the file.',
    no_slips_needed: 'Nobody needs a slip: everyone has signed in, or will be recognised by e-mail.',
    no_such_days: 'None of the chosen weekdays falls between these dates.',
    account_disabled: 'The institute has disabled this account. Ask at its office.',
    deletion_not_requested: 'This request has been withdrawn, so nothing was deleted.',
    unknown_code: 'No student has this code. It is shown in the student’s Profile.',
    link_roles_changed: 'These two are no longer a parent and a student.',
    thread_read_only: 'This chat is closed to new messages.',
    unknown_push_service: 'This browser cannot get alerts while it is closed.',

    file_empty: 'This file is empty. Choose another.',
    file_too_large: 'This file is too large. Choose a smaller one.',
    file_wrong_type: 'This type of file cannot be used here, whatever its name says. Choose another.',
    file_not_utf8:
      'This file’s letters cannot be read safely. Save it as UTF-8 (in Excel: “CSV UTF-8”) or as .xlsx.',
    file_not_a_table:
      'This is not a CSV or .xlsx file. Open it in Excel and save it as .xlsx, with no password.',
    file_quote_not_closed: 'A quotation mark in this file is opened and never closed.',
    file_unpacks_too_large: 'This file unpacks to more than 150 MB, which is too large to read.',
    file_damaged: 'This file is cut off or damaged. Save or download it again.',
    image_too_many_pixels:
      'This picture has too many pixels: the limit is 120 megapixels. Use a smaller one.',
    file_not_uploaded: 'A file did not reach the server. Add it again.',
    too_many_uploads: 'Too many files were uploaded today and not sent. Try again tomorrow.',
    upload_failed: 'The file could not be sent, even after three more tries.',
    device_full: 'This device has no room for the file. Free some space and try again.',

    name_taken: 'This name is already in use.',
    batch_archived: 'This batch is archived. Restore it first.',
    course_archived: 'This course is archived. Restore it first.',
    course_has_batches: 'Archive this course’s batches first.',
    not_a_teacher: 'This person is not a teacher.',
    not_in_batch: 'One of these students is no longer in the batch.',

    assignment_has_submissions: 'Students have handed in work, so this assignment cannot be deleted.',
    already_graded:
      'Your earlier work has been graded, so it cannot be replaced. Ask your teacher to return it.',
    submission_changed: 'The student has just submitted again. Look at the new pages first.',
    marks_above_maximum: 'Marks given cannot be above the maximum marks.',
    doubt_unanswered: 'Answer this doubt before you close it.',

    class_in_past: 'This time has passed. Choose a later one.',
    class_not_scheduled: 'This class has already started, or it was cancelled.',
    class_not_live: 'This class is not live.',
    class_not_over: 'This class has not ended yet.',
    hand_not_raised: 'This hand has been lowered.',
    removed_from_class: 'The teacher has removed you from this class.',
    media_not_configured:
      'No media server is set up, so classes cannot go live. Ask the person who runs the institute’s server.',
    media_unavailable: 'The media server did not answer. Try again in a moment.',

    exam_not_open: 'This test has not opened yet.',
    exam_closed: 'This test has closed.',
    closes_in_past: 'This time has passed. Choose a later one.',
    exam_has_attempts:
      'A student has started this test, so it cannot be deleted, and its questions, batch and timing are fixed.',
    exam_still_running: 'Someone can still be writing this test. Close it first.',
    exam_released: 'The results are out, so this test cannot be opened again.',
    edited_elsewhere:
      'Someone else changed this test while you were editing. Open it again and discard your changes to see theirs.',
    attempt_closed: 'Your attempt has ended.',
    attempt_submitted: 'The test had already been submitted from another device.',
    attempt_in_progress: 'This test has not been submitted yet.',
    late_delivery_used: 'This device had already sent its answers after the time ran out.',
    formula_invalid: 'A formula will not draw. Correct it in the question that is now open.',
    paper_wrong_type:
      'This kind of file cannot be read. Save it as .docx, .xlsx, CSV or text, with no password.',
    paper_has_no_questions:
      'No questions were found. Number them 1, 2, 3 and label their options (A), (B), (C).',
    paper_columns_missing: 'No column headed “Question” was found. The Excel template shows the headings.',
    paper_too_long: 'This paper is too long to read. Split it into smaller files.',
    marks_columns_missing: 'No rows were found under a Marks column with a Roll No, Code or Name column.',
    marks_columns_ambiguous: 'Several columns could hold the marks. Head the right one “Marks obtained”.',
    held_in_future: 'Marks can be entered only for a test that has been held.',
    results_not_released: 'The answers will be shown once your teacher releases the results.',
  } satisfies Record<ErrorCode | 'unreachable' | 'unknown', string>,
  hi: {
    unreachable: 'आप ऑफ़लाइन हैं। इंटरनेट से जुड़कर फिर कोशिश करें।',
    unknown: 'कुछ गड़बड़ हो गई। फिर कोशिश करें।',

    invalid_input: 'इसमें कुछ ठीक नहीं है। जाँचकर फिर कोशिश करें।',
    not_signed_in: 'आपका साइन-इन खत्म हो गया है। फिर साइन इन करें।',
    sign_in_rejected: 'Google साइन-इन की पुष्टि नहीं हो सकी।',
    no_access: 'अनुमति नहीं है। यह आपके साथ शेयर नहीं किया गया है, या हटा दिया गया है।',
    wrong_origin: 'ऐप को संस्थान के अपने पते पर खोलकर फिर कोशिश करें।',
    no_such_endpoint: 'ऐप का यह वर्शन पुराना है। अपडेट करके फिर कोशिश करें।',
    too_large: 'यह भेजने के लिए बहुत बड़ा है।',
    too_many_guesses: 'बहुत सारे कोड आज़माए जा चुके हैं। एक घंटे बाद फिर कोशिश करें।',
    too_many_requests: 'एक साथ बहुत कुछ भेजा गया। एक मिनट रुककर फिर कोशिश करें।',
    not_ready: 'सर्वर फिर से शुरू हो रहा है। थोड़ी देर में कोशिश करें।',
    storage_full: 'संस्थान का स्टोरेज भर गया है, इसलिए यह सेव नहीं हुआ। ऑफ़िस को बताएँ, फिर कोशिश करें।',
    storage_unavailable: 'संस्थान का फ़ाइल स्टोरेज जवाब नहीं दे रहा। कुछ मिनट बाद कोशिश करें।',
    server_error: 'सर्वर में दिक्कत आई। थोड़ी देर में फिर कोशिश करें।',
    sign_in_unavailable: 'साइन-इन की पुष्टि के लिए Google से संपर्क नहीं हो सका।',

    institute_not_set: 'पहले संस्थान की सेटिंग भरें, क्योंकि वे हर रसीद पर छपती हैं।',
    plan_already_given: 'इस विद्यार्थी को यह प्लान मिल चुका है। बिल पर छूट दें, या पहले प्लान वापस लें।',
    more_than_balance: 'यह बकाया रकम से ज़्यादा है।',
    more_than_paid: 'यह जमा हुई रकम से ज़्यादा है।',
    already_recorded: 'आपकी पिछली कोशिश दूसरी रकम के साथ दर्ज हो चुकी है। इसे बंद करके खाता देखें।',
    invoice_has_payments: 'इस बिल पर पैसा जमा हो चुका है। पहले उसे लौटाएँ, या बाकी रकम की छूट दें।',
    not_reversible: 'इसे पलटा नहीं जा सकता। रिफ़ंड या नई एंट्री दर्ज करें।',
    reverse_later_entry_first: 'बाद की एक एंट्री इस पर निर्भर है। पहले उसे पलटें।',
    nothing_to_pay: 'ऑनलाइन भरने के लिए कुछ बाकी नहीं है।',
    payments_not_configured: 'कृपया संस्थान के ऑफ़िस में फ़ीस भरें।',
    gateway_unavailable: 'भुगतान सेवा ने जवाब नहीं दिया। थोड़ी देर में फिर कोशिश करें।',
    bad_signature: 'भुगतान सेवा के संदेश की पुष्टि नहीं हो सकी।',

    last_admin: 'संस्थान में एक एडमिन होना ज़रूरी है। पहले किसी और को एडमिन बनाएँ।',
    unknown_claim_code: 'यह कोड गलत है, इस्तेमाल हो चुका है या पुराना है। संस्थान से नया कोड लें।',
    account_in_use: 'यह Google खाता यहाँ पहले से इस्तेमाल में है। कोड के लिए दूसरे खाते से साइन इन करें।',
    roster_has_no_names: 'इस फ़ाइल में “Name”, “Student name” या “First name” नाम का कोई कॉलम नहीं है।',
    roster_too_long: 'सूची में ज़्यादा से ज़्यादा 25,000 पंक्तियाँ हो सकती हैं। फ़ाइल को बाँट दें।',
    no_slips_needed: 'किसी को पर्ची नहीं चाहिए: सब साइन इन कर चुके हैं, या ईमेल से पहचान लिए जाएँगे।',
    no_such_days: 'चुना हुआ कोई भी दिन इन तारीखों के बीच नहीं आता।',
    account_disabled: 'संस्थान ने यह खाता बंद कर दिया है। उसके ऑफ़िस में पूछें।',
    deletion_not_requested: 'यह अनुरोध वापस ले लिया गया है, इसलिए कुछ नहीं मिटा।',
    unknown_code: 'यह कोड किसी विद्यार्थी का नहीं है। कोड विद्यार्थी की प्रोफ़ाइल में दिखता है।',
    link_roles_changed: 'ये दोनों अब अभिभावक और विद्यार्थी नहीं हैं।',
    thread_read_only: 'इस चैट में अब नए संदेश नहीं भेजे जा सकते।',
    unknown_push_service: 'बंद रहने पर इस ब्राउज़र को अलर्ट नहीं मिल सकते।',

    file_empty: 'यह फ़ाइल खाली है। दूसरी चुनें।',
    file_too_large: 'यह फ़ाइल बहुत बड़ी है। छोटी फ़ाइल चुनें।',
    file_wrong_type: 'नाम कुछ भी हो, इस तरह की फ़ाइल यहाँ नहीं चलती। दूसरी चुनें।',
    file_not_utf8: 'इस फ़ाइल के अक्षर ठीक से पढ़े नहीं जा सकते। इसे UTF-8 (Excel में “CSV UTF-8”) या .xlsx में सेव करें।',
    file_not_a_table: 'यह CSV या .xlsx फ़ाइल नहीं है। इसे Excel में खोलकर बिना पासवर्ड के .xlsx में सेव करें।',
    file_quote_not_closed: 'इस फ़ाइल में एक उद्धरण चिह्न खुला है, पर बंद नहीं हुआ।',
    file_unpacks_too_large: 'खुलने पर यह फ़ाइल 150 MB से बड़ी हो जाती है, इसलिए पढ़ी नहीं जा सकती।',
    file_damaged: 'यह फ़ाइल अधूरी या खराब है। इसे फिर से सेव या डाउनलोड करें।',
    image_too_many_pixels: 'इस तस्वीर में बहुत ज़्यादा पिक्सल हैं: सीमा 120 मेगापिक्सल है। छोटी तस्वीर लें।',
    file_not_uploaded: 'एक फ़ाइल सर्वर तक नहीं पहुँची। उसे फिर जोड़ें।',
    too_many_uploads: 'आज बहुत सारी फ़ाइलें अपलोड हुईं, पर भेजी नहीं गईं। कल फिर कोशिश करें।',
    upload_failed: 'तीन बार और कोशिश करने पर भी फ़ाइल नहीं जा सकी।',
    device_full: 'इस डिवाइस में फ़ाइल के लिए जगह नहीं है। जगह खाली करके फिर कोशिश करें।',

    name_taken: 'यह नाम पहले से इस्तेमाल में है।',
    batch_archived: 'यह बैच आर्काइव में है। पहले इसे वापस लाएँ।',
    course_archived: 'यह कोर्स आर्काइव में है। पहले इसे वापस लाएँ।',
    course_has_batches: 'पहले इस कोर्स के बैच आर्काइव करें।',
    not_a_teacher: 'यह व्यक्ति शिक्षक नहीं है।',
    not_in_batch: 'इनमें से एक विद्यार्थी अब इस बैच में नहीं है।',

    assignment_has_submissions: 'विद्यार्थी काम जमा कर चुके हैं, इसलिए यह असाइनमेंट मिटाया नहीं जा सकता।',
    already_graded: 'आपका पिछला काम जाँचा जा चुका है, इसलिए बदला नहीं जा सकता। शिक्षक से उसे लौटाने को कहें।',
    submission_changed: 'विद्यार्थी ने अभी दोबारा जमा किया है। पहले नए पन्ने देखें।',
    marks_above_maximum: 'दिए गए अंक पूर्णांक से ज़्यादा नहीं हो सकते।',
    doubt_unanswered: 'बंद करने से पहले इस डाउट का जवाब दें।',

    class_in_past: 'यह समय बीत चुका है। आगे का समय चुनें।',
    class_not_scheduled: 'यह क्लास शुरू हो चुकी है, या रद्द हो गई है।',
    class_not_live: 'यह क्लास लाइव नहीं है।',
    class_not_over: 'यह क्लास अभी खत्म नहीं हुई है।',
    hand_not_raised: 'यह हाथ नीचे हो चुका है।',
    removed_from_class: 'शिक्षक ने आपको इस क्लास से हटा दिया है।',
    media_not_configured:
      'मीडिया सर्वर सेट नहीं है, इसलिए क्लास लाइव नहीं हो सकती। संस्थान का सर्वर सँभालने वाले से बात करें।',
    media_unavailable: 'मीडिया सर्वर ने जवाब नहीं दिया। थोड़ी देर में फिर कोशिश करें।',

    exam_not_open: 'यह टेस्ट अभी खुला नहीं है।',
    exam_closed: 'यह टेस्ट बंद हो चुका है।',
    closes_in_past: 'यह समय बीत चुका है। आगे का समय चुनें।',
    exam_has_attempts:
      'एक विद्यार्थी ने यह टेस्ट शुरू कर दिया है, इसलिए इसे मिटाया नहीं जा सकता, और इसके प्रश्न, बैच और समय अब तय हैं।',
    exam_still_running: 'हो सकता है कोई अभी यह टेस्ट दे रहा हो। पहले इसे बंद करें।',
    exam_released: 'रिज़ल्ट आ चुका है, इसलिए यह टेस्ट दोबारा नहीं खुल सकता।',
    edited_elsewhere:
      'इस बीच किसी और ने यह टेस्ट बदल दिया है। उनके बदलाव देखने के लिए इसे फिर खोलें और अपने बदलाव छोड़ दें।',
    attempt_closed: 'आपका टेस्ट खत्म हो चुका है।',
    attempt_submitted: 'टेस्ट दूसरे डिवाइस से पहले ही जमा हो चुका था।',
    attempt_in_progress: 'यह टेस्ट अभी जमा नहीं हुआ है।',
    late_delivery_used: 'समय खत्म होने के बाद यह डिवाइस अपने उत्तर पहले ही भेज चुका था।',
    results_not_released: 'शिक्षक के रिज़ल्ट जारी करने पर उत्तर दिखेंगे।',
    formula_invalid: 'एक सूत्र नहीं बन सकेगा। अभी खुले प्रश्न में उसे ठीक करें।',
    paper_wrong_type: 'इस तरह की फ़ाइल पढ़ी नहीं जा सकती। इसे बिना पासवर्ड के .docx, .xlsx, CSV या टेक्स्ट में सेव करें।',
    paper_has_no_questions: 'कोई प्रश्न नहीं मिला। प्रश्नों पर 1, 2, 3 और विकल्पों पर (A), (B), (C) लिखें।',
    paper_columns_missing: '“Question” नाम का कॉलम नहीं मिला। शीर्षक Excel के नमूने में देखें।',
    paper_too_long: 'यह पेपर पढ़ने के लिए बहुत लंबा है। इसे छोटी फ़ाइलों में बाँटें।',
    marks_columns_missing: 'Marks के कॉलम और Roll No, Code या Name के कॉलम के नीचे कोई पंक्ति नहीं मिली।',
    marks_columns_ambiguous: 'अंक कई कॉलम में हो सकते हैं। सही कॉलम का नाम “Marks obtained” रखें।',
    held_in_future: 'अंक उसी टेस्ट के भरे जा सकते हैं, जो हो चुका है।',
  },
});

/** Turns anything that was thrown into a sentence for the user. */
export function useErrorText() {
  const t = useStrings(errorStrings);
  return useCallback(
    (error: unknown) => {
      // A newer server may know a code that this version of the app does not.
      if (error instanceof Refusal && error.code in t) return t[error.code];
      return error instanceof Unreachable ? t.unreachable : t.unknown;
    },
    [t],
  );
}
