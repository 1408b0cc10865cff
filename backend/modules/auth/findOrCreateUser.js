function ignoreErrorCode(code) {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

/** Returns the uid for a proven `email`: the same one that a provider sign-in with it reaches. */
export async function findOrCreateUser(auth, email) {
  const user =
    (await auth.getUserByEmail(email).catch(ignoreErrorCode('auth/user-not-found'))) ??
    (await auth
      .createUser({ email, emailVerified: true })
      .catch(ignoreErrorCode('auth/email-already-exists'))) ??
    (await auth.getUserByEmail(email));

  if (!user.emailVerified) {
    // Whoever registered the address without proving it must not keep access.
    await auth.updateUser(user.uid, {
      emailVerified: true,
      providersToUnlink: user.providerData.map(({ providerId }) => providerId),
    });
    await auth.revokeRefreshTokens(user.uid);
  }
  return user.uid;
}
