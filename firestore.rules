rules_version = '2';

// Whatever is not allowed here is denied. Functions bypass these rules and write everything else.
service cloud.firestore {
  match /databases/{database}/documents {
    match /learners/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function arePreferences(data) {
        let minutes = data.get('dailyMinutes', 20);
        let examDate = data.get('examDate', null);
        return data.keys().hasOnly(['format', 'language', 'dailyMinutes', 'examDate', 'audioSpeed'])
          && data.get('format', 0) == 1
          && data.get('language', 'vi') in ['en', 'vi']
          && minutes is int && minutes >= 10 && minutes <= 90
          && (examDate == null
            || (examDate is string && examDate.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')))
          && data.get('audioSpeed', 1) in [0.75, 1, 1.25];
      }

      match /{collection}/{id} {
        allow read: if isOwner()
          && collection in ['state', 'changes', 'attempts', 'ledger', 'months', 'settings'];
      }

      match /settings/preferences {
        allow create, update: if isOwner() && arePreferences(request.resource.data);
      }
    }
  }
}
