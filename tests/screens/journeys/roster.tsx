import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fireEvent, openApp, screen, server, waitFor } from '../support';

const press = async (name: string) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a picked file is previewed and added, and its copy does not stay on the phone', async () => {
  const { admin } = await server.foundClub();
  await admin.must('POST', '/me/email', { email: admin.email });
  const code = (await server.mails()).at(-1).text.match(/\d{6}/)[0];
  await admin.must('POST', '/me/email', { email: admin.email, code });
  const copy = new File(Paths.cache, 'members.csv');
  copy.create();
  copy.write('Name;Email;IBAN\nAna Ruiz;ana@example.com;ES91');
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: copy.uri }] });
  await openApp(admin, '/admin/roster-import');

  await press('Choose a CSV or XLSX file');
  await screen.findByText('Ana Ruiz');
  expect(copy.exists).toBe(false);
  await press('Add 1 person');

  await screen.findByText('0 of 1 are in');
});

test('an export goes to the share sheet as a CSV file', async () => {
  await openApp((await server.foundClub(['Ana'])).admin, '/admin/exports');
  await press('Download members');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/members\.csv$/), { mimeType: 'text/csv' }),
  );
  expect(await new File((shareAsync as jest.Mock).mock.calls[0][0]).text()).toContain('Ana,,Member,Beginner');
});
