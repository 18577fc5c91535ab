import { catalogue } from '../../../core/i18n/catalogue';

export const liveStrings = catalogue({
  en: {
    title: 'Live Room',
    participants: (amount: number) => `${amount} in class`,
    joining: 'Joining the class',
    retrying: 'Class unavailable, retrying',
    failed: { title: 'Class unavailable', detail: 'Check your connection, then try again.' },
    dismissals: {
      ended: { title: 'The class has ended', detail: 'Your attendance is on the class’s page.' },
      no_access: { title: 'No access', detail: 'This class is not shared with you.' },
      removed: {
        title: 'The teacher has removed you from this class',
        detail: 'You can join again if they let you back in.',
      },
      replaced: { title: 'You have joined from another device', detail: 'The class goes on there.' },
    },
    notLive: { title: 'This class is not live', detail: 'You can join once the teacher has started it.' },
    continueHere: 'Continue here',
    joinAgain: 'Join again',
    seeClass: 'Class details',
    waitingForTeacher: 'Waiting for the teacher',
    cameraOff: 'The camera is off',
    teacherCamera: 'Teacher’s camera',
    teacherScreen: 'Teacher’s screen',
    teacherVoice: 'Teacher’s voice',
    studentVoice: 'Student’s voice',
    ownCamera: 'Your camera',
    soundOnly: 'Sound only',
    swap: 'Swap screen and camera',
    fullScreen: 'Full screen',
    leaveFullScreen: 'Leave full screen',

    check: {
      title: 'Check your camera and microphone',
      detail: 'Nobody can see or hear you yet. The batch is told when you go live.',
      saySomething: 'Say something to test the microphone.',
      heard: 'Your microphone works.',
      microphoneOff: 'Your microphone is off.',
    },
    goLive: 'Go live',
    offTimeQuestion: (when: string) => ({
      title: 'Go live now?',
      detail: `This class is set for ${when}. The batch will be told that it has gone live.`,
      action: 'Go live',
    }),

    saveData: 'Save data',
    saveDataDetail: 'On a weak connection the picture gives way by itself, so that the sound goes on.',
    chosen: 'Chosen',
    qualities: {
      high: { title: 'Best picture', caption: 'Up to 310 MB an hour' },
      low: { title: 'Smaller picture', caption: 'Up to 140 MB an hour' },
      slides: { title: 'Slides and sound', caption: 'Up to 100 MB an hour' },
      sound: { title: 'Sound only', caption: 'About 25 MB an hour' },
    },
    weakConnection: {
      low: 'Your connection is weak, so the camera picture is less sharp.',
      slides: 'Your connection is weak, so the teacher’s camera is paused.',
      sound: 'Your connection is weak, so you get only the sound. The picture will return by itself.',
    },

    cannotSpeak:
      'The microphone is not available, so you can watch but not speak. You can still type your question.',
    hostLacks: {
      microphone:
        'The class cannot hear you. Allow the microphone in your device’s or browser’s settings, then unmute.',
      camera:
        'The class cannot see you. Allow the camera in your device’s or browser’s settings, then turn it on.',
    },
    turnOn: { microphone: 'Unmute', camera: 'Turn camera on', screen: 'Share screen' },
    turnOff: { microphone: 'Mute', camera: 'Turn camera off', screen: 'Stop sharing' },
    leave: 'Leave',
    end: 'End class',
    endQuestion: {
      title: 'End the class for everyone?',
      detail: 'It cannot be started again.',
      action: 'End class',
      decline: 'Keep teaching',
    },

    question: 'Your question (optional)',
    raiseHand: 'Raise Hand',
    lowerHand: 'Lower Hand',
    handRaised: 'Your hand is raised. The teacher will call on you.',
    microphoneOn: 'Your microphone is on. The class can hear you.',
    onAir: 'Microphone on',
    cameraIsPrivate: 'Only the teacher sees your camera. It is not recorded.',
    yourTurnMuted: 'The teacher has called on you. Your microphone is off.',
    speaking: (name: string) => `${name} is speaking`,

    queue: 'Raised hands',
    noHands: 'No hand is raised.',
    accept: 'Accept',
    acceptNamed: (name: string) => `Accept ${name}`,
    lowerNamed: (name: string) => `Lower the hand of ${name}`,
    isSpeaking: 'Speaking',
    mute: 'Mute',
    muteNamed: (name: string) => `Mute ${name}`,
    cameraOf: (name: string) => `Camera of ${name}`,
    lowerAll: 'Lower all',

    students: 'Students in class',
    searchStudents: 'Search by name',
    noStudents: 'No student has joined yet.',
    remove: 'Remove',
    removeNamed: (name: string) => `Remove ${name}`,
    isRemoved: 'Removed from this class',
    letBack: 'Let back in',
    letBackNamed: (name: string) => `Let back in ${name}`,
  },
});
