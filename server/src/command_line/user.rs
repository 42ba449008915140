use anyhow::Context;
use clap::Subcommand;

use crate::database::Origin;
use crate::people::Roster;
use crate::state::AppState;
use crate::text::normalize_email;
use crate::{account, mfa, workspaces};

#[derive(Subcommand)]
pub enum UserCommand {
    /// Print a password reset link. Give it only to the owner of the address.
    ResetPassword {
        #[arg(long)]
        email: String,
    },
    /// Turn off a person's two-step verification, in all their workspaces.
    ResetMfa {
        /// One of the person's workspaces, whose audit log records the reset.
        #[arg(long)]
        domain: String,
        #[arg(long)]
        email: String,
    },
}

impl UserCommand {
    pub async fn run(self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::ResetPassword { email } => {
                println!("{}", account::create_password_reset_link(state, &email).await?);
            }
            Self::ResetMfa { domain, email } => {
                let mut reader = state.database.acquire_reader().await?;
                let workspace = workspaces::get_workspace_by_domain(&mut reader, &domain).await?;
                let roster = Roster::load(&mut reader, workspace.id).await?;
                drop(reader);
                let person = roster
                    .find_person(&normalize_email(&email))
                    .with_context(|| format!("--email {email} is not a member of {domain}"))?;
                mfa::reset_mfa(state, Origin::system(workspace.id), person.id).await?;
                println!("Two-step verification is off for {}", person.email);
            }
        }
        Ok(())
    }
}
