/** Returns the seeded learner, and the name and parameters of each of their main screens. */
export async function prepareMainScreens(server) {
  await server.resetData({ seed: true });
  const user = await server.getSeededUser('learner@example.com');
  const bookings = await server.callApi('GET', '/bookings?tab=past', { user });
  const conversations = await server.callApi('GET', '/conversations', { user });
  const [{ id: bookingId, teacher }] = bookings.items;

  const screens = [
    { name: 'Tabs', params: { screen: 'Favourites' } },
    { name: 'Tabs', params: { screen: 'Bookings' } },
    { name: 'Tabs', params: { screen: 'ChatList' } },
    { name: 'TeacherProfile', params: { teacherId: teacher.id } },
    { name: 'BookingRequest', params: { teacherId: teacher.id } },
    { name: 'BookingDetail', params: { bookingId } },
    { name: 'ChatThread', params: { conversationId: conversations.items[0].id } },
    { name: 'Wallet' },
    { name: 'Notifications' },
    { name: 'LessonNotes' },
  ];
  return { user, screens };
}

export function returnToSearch(page) {
  return page.evaluate(() =>
    window.jangwa.navigationRef.navigate('Tabs', { screen: 'Search' }, { pop: true }),
  );
}
