rules_version = '2';

// The app reaches data only through the `api` function, which these rules do not restrict.
// They limit what a signed-in user could do with a Firestore client. Anything unlisted is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && request.auth.token.firebase.sign_in_provider in ['custom', 'apple.com'];
    }

    // A deleted user's ID token stays valid for up to an hour.
    function isActiveOwner(userId) {
      return isOwner(userId)
        && get(/databases/$(database)/documents/profiles/$(userId)).data.deletionRequestedAt == null;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 80) && value.matches('.*[\\pL\\pN].*');
    }

    function isValidProfileUpdate(profile, previousProfile) {
      return profile.diff(previousProfile).affectedKeys()
          .hasOnly(['name', 'phone', 'allergies', 'notificationsEnabled'])
        && isText(profile.name, 80)
        && profile.phone.matches('(\\+[0-9]{7,15})?')
        && profile.notificationsEnabled is bool
        && profile.allergies is list
        && profile.allergies.size() <= 14
        && profile.allergies.hasOnly([
          'celery', 'gluten', 'crustaceans', 'eggs', 'fish', 'lupin', 'milk', 'molluscs',
          'mustard', 'tree_nuts', 'peanuts', 'sesame', 'soya', 'sulphites'
        ]);
    }

    function isValidAddress(address, userId, addressId) {
      return address.keys().hasOnly(['id', 'userId', 'label', 'line1', 'postcode', 'lat', 'lng', 'notes'])
        && addressId.matches('[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}')
        && address.id == addressId
        && address.userId == userId
        && isName(address.label)
        && isName(address.line1)
        && address.postcode.matches('[A-Z]{1,2}[0-9][A-Z0-9]? [0-9][A-Z]{2}')
        && address.lat is number && math.abs(address.lat) <= 90
        && address.lng is number && math.abs(address.lng) <= 180
        && isText(address.notes, 500);
    }

    match /profiles/{userId} {
      allow read: if isOwner(userId);
      allow update: if isActiveOwner(userId)
        && isValidProfileUpdate(request.resource.data, resource.data);

      match /addresses/{addressId} {
        allow read, delete: if isActiveOwner(userId);
        allow create, update: if isActiveOwner(userId)
          && isValidAddress(request.resource.data, userId, addressId);
      }
    }

    match /orders/{orderId} {
      allow read: if isOwner(resource.data.userId);
    }
  }
}
