<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <link rel="icon" href="data:," />
  <title>Signing in</title>
  <script>
    window.opener.postMessage(
      {authorizationResponse: location.search},
      location.origin,
    );
  </script>
</html>
