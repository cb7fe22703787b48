export const messagesFeature = {};
