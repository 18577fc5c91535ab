/** Fills in and saves Institute Settings, which must be open. */
export async function saveInstituteSettings(admin) {
  await admin.fill('Institute name', 'Udaan Academy');
  await admin.fill('Address', 'Kota');
  await admin.press('State: Choose');
  await admin.choose('Rajasthan');
  await admin.press('Save');
  await admin.sees(/^Saved$/);
}
