import { domainToASCII } from 'node:url';

/** The one spelling in which an address is stored and compared: an accented domain becomes its punycode. */
export const storedAddress = (email: string) =>
  email.replace(/(?<=@).*[^ -~].*/, (domain) => domainToASCII(domain) || domain);
