{{define "title"}}Terms of Use{{end}}

{{define "content"}}
<article class="prose">
  <p class="overline">Legal</p>
  <h1>Terms of Use</h1>
  <p>By using Weighpoint you agree to these terms. You must be 13 or older to have an account.</p>

  <h2>Not for navigation or safety</h2>
  <p>Water levels, weather, tides, ramps and maps come from public sources and other anglers. They can be late, wrong
    or missing. Check official forecasts, charts and fishing regulations before you go out. The activity score is an
    estimate.</p>

  <h2>Your account</h2>
  <p>Whoever can read your e-mail can sign in as you, so keep it secure. You can delete your account in Profile at any
    time.</p>

  <h2>Weighpoint Pro</h2>
  <p>Pro is a subscription sold by the App Store or Google Play. It renews at the price the store shows until you cancel
    it there, and the store handles refunds. Deleting your account does not cancel it. When Pro ends you can still read
    and export your trips.</p>

  <h2>What you share</h2>
  <p>Your trips and photos stay yours. When you share a catch or publish a tournament, you allow us to show it to other
    people. Share nothing unlawful, hateful, sexual or harassing, and nothing you have no right to. We remove such
    content and may close the account behind it.</p>

  <h2>Tournaments</h2>
  <p>The host runs the event and answers for its rules, permits, weights, fees and prizes. Weighpoint calculates results
    from what the host enters.</p>

  <h2>No warranty</h2>
  <p>Weighpoint is provided as is. As far as the law allows, we are not liable for losses that come from relying on it
    or from its being unavailable.</p>

  <h2>Contact</h2>
  <p><a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a></p>
</article>
{{end}}
