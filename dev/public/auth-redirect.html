<!doctype html>
<html lang="en">
  <title>Tranche</title>
  <p>Returning to Tranche.</p>
</html>
