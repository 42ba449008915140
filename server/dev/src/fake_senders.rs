//! Senders that keep what they are given in memory.

use std::sync::Mutex;

use async_trait::async_trait;
use countersign::delivery::{Mail, Mailer, Push, PushReceipt, PushSender};
use countersign::timestamp::Timestamp;

#[derive(Default)]
pub struct FakePushSender(Mutex<Vec<Push>>);

impl FakePushSender {
    pub fn list_pushes(&self) -> Vec<Push> {
        self.0.lock().expect("mutex is not poisoned").clone()
    }
}

#[async_trait]
impl PushSender for FakePushSender {
    async fn send_pushes(&self, pushes: &[Push], _: Timestamp) -> anyhow::Result<PushReceipt> {
        self.0.lock().expect("mutex is not poisoned").extend_from_slice(pushes);
        Ok(PushReceipt::default())
    }
}

#[derive(Default)]
pub struct FakeMailer(Mutex<Vec<Mail>>);

impl FakeMailer {
    pub fn list_mail(&self) -> Vec<Mail> {
        self.0.lock().expect("mutex is not poisoned").clone()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        self.0.lock().expect("mutex is not poisoned").push(mail.clone());
        Ok(())
    }
}
