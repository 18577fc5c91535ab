import { catalogue, count } from '../../core/i18n/catalogue';

export const ownerStrings = catalogue({
  en: {
    firstSteps: 'First steps',
    steps: {
      settings: 'Add the institute’s name and address',
      teachers: 'Add your teachers',
      batches: 'Make a course and its batches',
      plans: 'Give each batch a fee plan',
      students: 'Import your students',
      classes: 'Set the weekly timetable',
    },
    attendanceToday: 'Present today',
    collectedToday: 'Collected today',
    collectedThisMonth: 'Collected this month',
    overdue: 'Fees overdue',
    doubtsWaiting: 'Doubts waiting',
    slipping: 'Students who are slipping',
    nobodySlipping: 'Nobody is missing many classes or assignments, or falling in tests.',
    absences: (missed: number, held: number) => `Missed ${missed} of the last ${held} classes`,
    fall: (before: number, latest: number) => `Scores fell from ${before}% to ${latest}%`,
    missingWork: (amount: number) => `${count(amount, 'assignment')} not handed in`,

    weekly: 'Weekly summary',
    attended: (attended: number, held: number) =>
      held > 0 ? `Attended ${attended} of ${count(held, 'class', 'classes')}` : 'No classes were held',
    noTests: 'No test was sat',
    scored: (percent: number, tests: number) => `Scored ${percent}% in ${count(tests, 'test')}`,
    direction: {
      up: (before: number) => `Up from ${before}% in the weeks before`,
      down: (before: number) => `Down from ${before}% in the weeks before`,
      level: (before: number) => `Level with ${before}% in the weeks before`,
    },
    nothingMissing: 'No assignment is missing',
  },
  hi: {
    firstSteps: 'पहले कदम',
    steps: {
      settings: 'संस्थान का नाम और पता जोड़ें',
      teachers: 'अपने शिक्षक जोड़ें',
      batches: 'कोर्स और उसके बैच बनाएँ',
      plans: 'हर बैच को फ़ीस प्लान दें',
      students: 'अपने विद्यार्थी इंपोर्ट करें',
      classes: 'हफ़्ते का टाइम टेबल बनाएँ',
    },
    attendanceToday: 'आज हाज़िर',
    collectedToday: 'आज की वसूली',
    collectedThisMonth: 'इस महीने की वसूली',
    overdue: 'बकाया फ़ीस',
    doubtsWaiting: 'बाकी डाउट',
    slipping: 'पिछड़ रहे विद्यार्थी',
    nobodySlipping: 'किसी की ज़्यादा क्लास या असाइनमेंट नहीं छूट रहे, न किसी के स्कोर गिर रहे हैं।',
    absences: (missed, held) => `पिछली ${held} में से ${missed} क्लास छूटीं`,
    fall: (before, latest) => `स्कोर ${before}% से गिरकर ${latest}%`,
    missingWork: (amount) => `${amount} असाइनमेंट जमा नहीं`,

    weekly: 'हफ़्ते का सारांश',
    attended: (attended, held) => (held > 0 ? `${held} में से ${attended} क्लास में हाज़िर` : 'कोई क्लास नहीं हुई'),
    noTests: 'कोई टेस्ट नहीं दिया',
    scored: (percent, tests) => `${tests} टेस्ट में ${percent}% स्कोर`,
    direction: {
      up: (before) => `पिछले हफ़्तों के ${before}% से ऊपर`,
      down: (before) => `पिछले हफ़्तों के ${before}% से नीचे`,
      level: (before) => `पिछले हफ़्तों के ${before}% के बराबर`,
    },
    nothingMissing: 'कोई असाइनमेंट नहीं छूटा',
  },
});
