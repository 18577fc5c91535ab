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
      replaced: { title: 'You are teaching from another device', detail: 'The class goes on there.' },
    },
    notLive: { title: 'This class is not live', detail: 'You can join once the teacher has started it.' },
    teachHere: 'Teach from here',
    seeClass: 'Class details',
    waitingForTeacher: 'Waiting for the teacher',
    cameraOff: 'The camera is off',
    teacherCamera: 'Teacher’s camera',
    teacherScreen: 'Teacher’s screen',
    voice: 'Class sound',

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
    yourTurnMuted: 'The teacher has called on you. Your microphone is off.',
    speaking: (name: string) => `${name} is speaking`,

    queue: 'Raised hands',
    noHands: 'No hand is raised.',
    accept: 'Accept',
    acceptNamed: (name: string) => `Accept ${name}`,
    lowerNamed: (name: string) => `Lower the hand of ${name}`,
    isSpeaking: 'Speaking',
    finish: 'Finish',
    finishNamed: (name: string) => `Finish with ${name}`,
  },
});
