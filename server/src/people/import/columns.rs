#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Column {
    Name,
    Email,
    Role,
    Team,
    ManagerEmail,
}

impl Column {
    /// Ignores case, spaces and punctuation.
    pub fn from_name(name: &str) -> Option<Self> {
        let letters: String =
            name.chars().filter(|character| character.is_alphanumeric()).collect();
        match letters.to_lowercase().as_str() {
            "name" | "fullname" | "displayname" => Some(Self::Name),
            "email" | "emailaddress" | "workemail" => Some(Self::Email),
            "role" => Some(Self::Role),
            "team" | "department" => Some(Self::Team),
            "manager" | "manageremail" | "managersemail" | "reportsto" => Some(Self::ManagerEmail),
            _ => None,
        }
    }

    pub fn get_label(&self) -> &'static str {
        match self {
            Self::Name => "Name",
            Self::Email => "Email",
            Self::Role => "Role",
            Self::Team => "Team",
            Self::ManagerEmail => "Manager’s email",
        }
    }
}
