const PHONE = /phone|mobile|\bmob\b|contact|whats ?app|\bcell\b|\bph\b|\btel\b|मोबाइल|फोन|फ़ोन/;
const EMAIL = /mail|मेल/;
const NAME = /\bname\b|नाम/;

/** In the order in which they are chosen, when a row gives more than one. */
const RELATIVES = {
  parent: /parent|guardian|अभिभावक/,
  father: /father|पिता/,
  mother: /mother(?! tongue)|माता/,
};

export type Relative = keyof typeof RELATIVES;
export const RELATIVE_ORDER = Object.keys(RELATIVES) as Relative[];

/** The first pattern that fits decides. */
const STUDENT_COLUMNS = {
  other:
    /emergency|alternat|teacher|school|college|\bdate\b|\buser\b|reason|status|%|percent|timing|blood|unpaid|(to be|not) paid|(paid|received|deposited) (on|by|via|through)\b|\bmode\b|discounted|(?<!paid.*)(after|before) (concession|discount|scholarship)|scholarship (test|type)|(books?|documents?|kit) received/,
  email: EMAIL,
  phone: PHONE,
  rollNumber: /\broll|रोल|अनुक्रमांक/,
  admissionNumber:
    /^(adm(ission|n)?|reg(istration|n|d)?|enroll?ment|scholar|student) ?(no|number|id)$|^id ?number$/,
  batch: /batch|बैच/,
  class: /^(class|course ?1?|section|कक्षा)( name)?$/,
  group: /^group ?(1|name)?$|समूह/,
  concession: /concession|discount|scholarship|छूट/,
  totalPaid: /total.*(\bpaid\b|received|deposited)|कुल.*जमा/,
  paid: /\bpaid\b|received|deposited|जमा/,
  firstName: /^(first|given) ?name$/,
  middleName: /^middle ?name$/,
  lastName: /^(last|family|sur) ?name$/,
  name: /^((students?|candidate|pupil|child|full) ?)*(name)?( of( the)? (students?|candidate))?$|^((छात्र|विद्यार्थी) का )?नाम$/,
};

export type Column =
  Exclude<keyof typeof STUDENT_COLUMNS, 'other'> | `${Relative}${'Name' | 'Phone' | 'Email'}`;

/** What a heading means, as offices write it: "Father's Mob. No.", "STUDENT_NAME" or "Fees Paid (₹)". */
export function columnOf(heading: string): Column | undefined {
  const words = heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/[^\p{L}\p{M}\d%]+/gu, ' ')
    .trim();
  if (!words) return undefined;

  const relative = RELATIVE_ORDER.find((each) => RELATIVES[each].test(words));
  if (relative) {
    if (EMAIL.test(words)) return `${relative}Email`;
    if (PHONE.test(words)) return `${relative}Phone`;
    return NAME.test(words) || /^(\S+|\S+( or)? guardian)$/.test(words) ? `${relative}Name` : undefined;
  }
  const [column] = Object.entries(STUDENT_COLUMNS).find(([, pattern]) => pattern.test(words)) ?? [];
  return column === 'other' ? undefined : (column as Column | undefined);
}
