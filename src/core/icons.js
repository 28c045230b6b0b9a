// One import per icon, so that the bundle holds only these.
export { faArrowLeft as back } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
export { faChevronLeft as previous } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
export { faChevronRight as next } from '@fortawesome/free-solid-svg-icons/faChevronRight';
export { faClipboardList as schedule } from '@fortawesome/free-solid-svg-icons/faClipboardList';
export { faCircleUser as profile } from '@fortawesome/free-solid-svg-icons/faCircleUser';
export { faClock as waiting } from '@fortawesome/free-solid-svg-icons/faClock';
export { faCircleCheck as sent } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
export { faTriangleExclamation as problem } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
export { faPlugCircleXmark as offline } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
export { faBroom as job } from '@fortawesome/free-solid-svg-icons/faBroom';
export { faBuilding as company } from '@fortawesome/free-solid-svg-icons/faBuilding';
export { faLanguage as language } from '@fortawesome/free-solid-svg-icons/faLanguage';
export { faPaperPlane as outbox } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
export { faCheck as check } from '@fortawesome/free-solid-svg-icons/faCheck';
