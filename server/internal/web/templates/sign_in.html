{{define "title"}}Sign in{{end}}

{{define "head"}}
<meta name="robots" content="noindex">
<script src="/static/sign-in.js" defer></script>
{{end}}

{{define "content"}}
<section class="hero">
  <img src="/static/mark.svg" alt="" width="66" height="84">
  <h1>Finish signing in</h1>
  <p id="complete-link" hidden>On the phone that has Weighpoint, tap the button.</p>
  <p id="incomplete-link">This link is incomplete. Open it again from the e-mail.</p>
  <a id="open-app" class="button" hidden>Open Weighpoint</a>
</section>
<section class="card padded">
  <h2>On another device?</h2>
  <p>Type the 8-digit code from the e-mail into the app. The link and the code work once, for 15 minutes.</p>
</section>
{{end}}
