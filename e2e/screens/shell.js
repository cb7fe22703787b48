export const screens = {
  async notifications({ server, openApp }) {
    const page = await openApp(await server.createRecycler(), { path: '/notifications' });
    await page.getByRole('heading').first().waitFor();
    return page;
  },
};
