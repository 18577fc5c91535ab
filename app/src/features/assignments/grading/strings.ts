import { catalogue } from '../../../core/i18n/catalogue';

export const gradingStrings = catalogue({
  en: {
    lists: { submitted: 'To grade', graded: 'Graded' },
    empty: {
      submitted: { title: 'Nothing left to grade', detail: 'Work appears here as students hand it in.' },
      graded: {
        title: 'Nothing graded yet',
        detail: 'Graded work appears here, where you can correct its marks.',
      },
    },
    pressedAt: (when: string) => `Pressed Submit ${when}`,
    resubmitted: 'Resubmitted',
    earlierFeedback: (feedback: string) => `You had asked: ${feedback}`,
    changed: 'The student has just submitted again. These are the new pages.',
    seenChange: 'I have seen them',
    marks: (max: number) => `Marks out of ${max}`,
    feedback: 'Feedback',
    sayWhatToRedo: 'Say what the student should do again.',
    saveAndNext: 'Save and next',
    sendBack: 'Return to redo',
    graded: (name: string) => `${name} is graded`,
    returned: (name: string) => `Returned to ${name}`,
    awaitingRedo: 'Returned to redo',
    nobodyMissing: 'Everyone has submitted.',
  },
  hi: {
    lists: { submitted: 'जाँचना बाकी', graded: 'जाँचे गए' },
    empty: {
      submitted: { title: 'जाँचने के लिए कुछ बाकी नहीं', detail: 'विद्यार्थियों के जमा करते ही काम यहाँ दिखेगा।' },
      graded: { title: 'अभी कुछ जाँचा नहीं गया', detail: 'जाँचा हुआ काम यहाँ दिखेगा, जहाँ आप उसके अंक सुधार सकते हैं।' },
    },
    pressedAt: (when) => `“जमा करें” दबाया: ${when}`,
    resubmitted: 'दोबारा जमा',
    earlierFeedback: (feedback) => `आपने कहा था: ${feedback}`,
    changed: 'विद्यार्थी ने अभी दोबारा जमा किया है। ये नए पन्ने हैं।',
    seenChange: 'देख लिए',
    marks: (max) => `${max} में से अंक`,
    feedback: 'टिप्पणी',
    sayWhatToRedo: 'बताएँ कि विद्यार्थी को क्या दोबारा करना है।',
    saveAndNext: 'सेव करके अगला',
    sendBack: 'दोबारा करने को लौटाएँ',
    graded: (name) => `${name} का काम जाँच लिया`,
    returned: (name) => `${name} को लौटाया`,
    awaitingRedo: 'दोबारा करने को लौटाया',
    nobodyMissing: 'सबने जमा कर दिया है।',
  },
});
