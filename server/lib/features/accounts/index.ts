export { proveEmail, sendCode, signInByCode } from './codeSignIn';
export { deletionReceipt } from './letters';
export { setPassword, signIn, signUp } from './passwordSignIn';
export { hashPassword } from './passwords';
export { endSession } from './sessions';
export { announceProfile, loadMe, loadUser, updateUser } from './users';
export { accountsData } from './personalData';
