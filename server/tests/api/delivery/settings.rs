//! `Senders::from_settings` only parses these values; it opens no connection.

use clap::Parser;
use countersign::config::Settings;
use countersign::delivery::Senders;

#[test]
fn invalid_setting_is_refused_by_name() {
    let secret = "--push-relay-secret=0123456789abcdef0123456789abcdef";
    let from = "--mail-from=alerts@acme.example";
    let cases: [(&[&str], &str); 8] = [
        (&["--push-relay-url=https://relay.example"], "requires --push-relay-secret"),
        (
            &["--push-relay-url=https://relay.example", "--push-relay-secret=a"],
            "--push-relay-secret must",
        ),
        (&["--push-relay-url=relay", secret], "invalid --push-relay-url"),
        (&["--push-relay-url=http://relay.example", secret], "--push-relay-url must use https"),
        (&["--smtp-url=smtps://mail.example"], "requires --mail-from"),
        (&["--smtp-url=smtps://mail.example", "--mail-from=alerts"], "invalid --mail-from"),
        (&["--smtp-url=https://mail.example", from], "invalid --smtp-url"),
        (&["--smtp-url=smtp://mail.example", from], "--smtp-url must use smtps"),
    ];
    for (flags, expected) in cases {
        let settings = Settings::parse_from(["countersign"].iter().chain(flags));
        let error = Senders::from_settings(&settings.delivery).err().unwrap().to_string();
        assert!(error.contains(expected), "{flags:?}: {error}");
    }
}
